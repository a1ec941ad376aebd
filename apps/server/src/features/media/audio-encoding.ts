/**
 * These bit rates need neither noise substitution nor intensity stereo. Do not add `-aac_coder fast`: its
 * quantizer overflows on a loud signal without noise, such as a solo synthesizer bass.
 */
const aacArguments = ['-c:a', 'aac', '-aac_pns', '0', '-aac_is', '0'];

export const streamEncoderArguments = [...aacArguments, '-b:a', '256k'];

/** About the same bit rate. `-q:a` is faster and less exact, because it encodes each frame only once. */
export const burstEncoderArguments = [...aacArguments, '-q:a', '1.5'];

/** An M4A that plays while it downloads and has no tags or chapters. `bitexact` omits ffmpeg's own tag. */
export const m4aOutputArguments = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
  ...['-movflags', '+faststart', '-f', 'ipod'],
];
