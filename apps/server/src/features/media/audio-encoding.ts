/** These bit rates need neither noise substitution nor intensity stereo. */
const aacArguments = ['-c:a', 'aac', '-aac_pns', '0', '-aac_is', '0'];

export const streamEncoderArguments = [...aacArguments, '-b:a', '256k'];

/** The fast coder's quantizer can overflow on a tone over half of full scale, whose RMS is 0.35. */
const maxFastCoderRms = 0.33;

/**
 * Either coder gives about the stream's bit rate. `-q:a` is faster than `-b:a`, because it encodes each frame
 * only once. `maxRms` is that of the Burst's loudest block, after its gain.
 */
export function buildBurstEncoderArguments(maxRms: number): string[] {
  const coderArguments = maxRms <= maxFastCoderRms ? ['-aac_coder', 'fast', '-q:a', '2.5'] : ['-q:a', '1.5'];
  return [...aacArguments, ...coderArguments];
}

/** An M4A that plays while it downloads and has no tags or chapters. `bitexact` omits ffmpeg's own tag. */
export const m4aOutputArguments = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
  ...['-movflags', '+faststart', '-f', 'ipod'],
];
