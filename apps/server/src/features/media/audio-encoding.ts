/**
 * About 256 kbit/s for music, which needs neither noise substitution nor intensity stereo. With `-b:a`
 * instead of `-q:a`, a signal that cannot fill the bit rate has each frame encoded up to five times.
 */
export const aacEncoderArguments = [
  ...['-c:a', 'aac', '-q:a', '2.5'],
  ...['-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0'],
];

/**
 * The last filter before the encoder. The fast coder's quantizer overflows on a loud signal that has no
 * noise at all, such as a solo synthesizer bass. This adds noise that follows the signal 60 dB below it,
 * far under AAC's own error, so silence stays silent.
 */
export const aacOverflowFilter = [
  'asplit=3[signal][envelope][template]',
  '[template]volume=0,aresample=osf=s16p:dither_method=triangular[noise]',
  '[envelope][noise]amultiply[scaled_noise]',
  "[signal][scaled_noise]amix=normalize=0:weights='1 64'",
].join(';');

/** An M4A that plays while it downloads and has no tags or chapters. `bitexact` omits ffmpeg's own tag. */
export const m4aOutputArguments = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
  ...['-movflags', '+faststart', '-f', 'ipod'],
];
