/** "68%" for a `fraction` of 0.68. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
