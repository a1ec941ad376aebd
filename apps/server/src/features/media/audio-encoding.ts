/** At this bit rate the fast coder needs neither noise substitution nor intensity stereo, which are slow. */
export const aacEncoderArguments = [
  ...['-c:a', 'aac', '-b:a', '256k'],
  ...['-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0'],
];

/** An M4A that plays while it downloads and has no tags or chapters. `bitexact` omits ffmpeg's own tag. */
export const m4aOutputArguments = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
  ...['-movflags', '+faststart', '-f', 'ipod'],
];
