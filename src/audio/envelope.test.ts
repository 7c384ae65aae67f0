import { getPeaks, normalizePeaks } from './envelope';

describe('getPeaks', () => {
  const envelope = Float32Array.of(1, 5, 2, 3, 9, 4);

  test('returns the maximum of each bucket', () => {
    expect(getPeaks(envelope, { startMs: 0, endMs: 60 }, 3)).toEqual([5, 3, 9]);
  });

  test('ignores frames outside the range', () => {
    expect(getPeaks(envelope, { startMs: 20, endMs: 40 }, 1)).toEqual([3]);
  });

  test('repeats frames when peakCount exceeds the frame count', () => {
    expect(getPeaks(envelope, { startMs: 0, endMs: 20 }, 4)).toEqual([1, 1, 5, 5]);
  });

  test('returns 0 for time after the envelope', () => {
    expect(getPeaks(envelope, { startMs: 50, endMs: 70 }, 2)).toEqual([4, 0]);
  });
});

describe('normalizePeaks', () => {
  test('scales the largest peak to 1 and rounds to two decimals', () => {
    expect(normalizePeaks([0.001, 0.002, 0.003])).toEqual([0.33, 0.67, 1]);
  });

  test('keeps silence at 0', () => {
    expect(normalizePeaks([0, 0])).toEqual([0, 0]);
  });
});
