/**
 * About 256 kbit/s for music, which needs neither noise substitution nor intensity stereo. With `-b:a`
 * instead of `-q:a`, a signal that cannot fill the bit rate has each frame encoded up to five times.
 */
export const aacEncoderArguments = [
  ...['-c:a', 'aac', '-q:a', '2.5'],
  ...['-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0'],
];

/** An M4A that plays while it downloads and has no tags or chapters. `bitexact` omits ffmpeg's own tag. */
export const m4aOutputArguments = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
  ...['-movflags', '+faststart', '-f', 'ipod'],
];
