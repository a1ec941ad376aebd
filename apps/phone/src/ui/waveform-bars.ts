/**
 * Resamples `peaks` to `barCount` levels from 0 to 1. Each level is the mean of its interval, relative to the
 * loudest interval, so that a quiet recording fills the height too.
 */
export function calculateBarLevels(peaks: readonly number[], barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount;
  const meanPeaks = Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * peaksPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * peaksPerBar));
    const peakSum = peaks.slice(startIndex, endIndex).reduce((sum, peak) => sum + peak, 0);
    return peakSum / (endIndex - startIndex);
  });
  const maxMeanPeak = Math.max(1, ...meanPeaks);
  return meanPeaks.map((meanPeak) => meanPeak / maxMeanPeak);
}
