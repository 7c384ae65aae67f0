export const BAR_WIDTH = 2;
const BAR_PITCH = 3;

export function getBarCount(width: number): number {
  'worklet';
  return Math.max(Math.floor(width / BAR_PITCH), 0);
}

/** An SVG path of one vertical line per peak (0 to 1), to stroke with round caps. */
export function createBarsPath(peaks: readonly number[], height: number): string {
  'worklet';
  let path = '';
  for (let index = 0; index < peaks.length; index += 1) {
    const length = Math.max(peaks[index] * (height - BAR_WIDTH), 0.1);
    const x = index * BAR_PITCH + BAR_PITCH / 2;
    path += `M${x} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  }
  return path;
}
