/** Returns the sample, from -1 to 1, of a channel at a time. */
export type Signal = (seconds: number, channelIndex: number) => number;

export const SILENCE: Signal = () => 0;

export function createTone(frequencyHz: number, amplitude: number): Signal {
  return (seconds) => amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** A tone that rises by 300 Hz a second, so that no two parts of it are equal. */
export const SWEEP: Signal = (seconds) =>
  0.5 * Math.sin(2 * Math.PI * (200 + 150 * seconds) * seconds);

/** A tone from `startMs` to `endMs`, with silence before and after it. */
export function createBurst(startMs: number, endMs: number, amplitude = 0.5): Signal {
  const tone = createTone(700, amplitude);
  return (seconds, channelIndex) =>
    seconds * 1000 >= startMs && seconds * 1000 < endMs ? tone(seconds, channelIndex) : 0;
}
