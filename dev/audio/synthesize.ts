import type { BuiltinKey } from '@/domain/meanings';

import type { Samples } from './encodeAac';
import { createRandom, type Random } from '../../benchmarks/generateDiary';

// Encoding time is proportional to the sample rate, and a scenario is encoded when it first opens.
export const SYNTHESIS_SAMPLE_RATE = 16_000;

export type Call = {
  /** The typical length of the whole call. */
  durationMs: number;
  syllableCount: number;
  /** The pitch at the start, middle and end of a syllable, relative to the cat's pitch. */
  pitchContour: [number, number, number];
  /** From 0 to 1: the depth of the fast amplitude modulation that makes a trill or a growl. */
  trillDepth: number;
};

function defineCall(
  durationMs: number,
  syllableCount: number,
  pitchContour: Call['pitchContour'],
  trillDepth: number,
): Call {
  return { durationMs, syllableCount, pitchContour, trillDepth };
}

const CALLS: Record<BuiltinKey, Call> = {
  hungry: defineCall(2200, 2, [0.9, 1.5, 1.1], 0.05),
  wants_water: defineCall(1500, 2, [1, 1.3, 0.8], 0.1),
  wants_attention: defineCall(1000, 1, [1, 1.6, 1.3], 0.05),
  greeting: defineCall(900, 1, [0.8, 0.9, 1.5], 0.6),
  wants_to_go_out: defineCall(3200, 3, [0.8, 1.4, 0.7], 0.1),
  angry: defineCall(2600, 1, [0.4, 0.7, 0.35], 0.7),
  unwell: defineCall(2000, 1, [0.8, 0.7, 0.5], 0.2),
  scared: defineCall(1100, 1, [1.5, 2.2, 1.2], 0.25),
  sleepy: defineCall(800, 1, [0.9, 0.8, 0.6], 0.3),
  hunting_excitement: defineCall(2400, 9, [1.5, 1.8, 1.4], 0.4),
};
const CUSTOM_LABEL_CALL = defineCall(1800, 5, [1.3, 1.9, 1.7], 0.3);

const HARMONIC_COUNT = 6;
const TRILL_HZ = 27;
const NOISE_AMPLITUDE = 0.006;
const ROOM_PITCH_HZ = 520;

export function getCall(meaningId: string): Call {
  return CALLS[meaningId as BuiltinKey] ?? CUSTOM_LABEL_CALL;
}

function createNoise(durationMs: number, random: Random): Samples {
  const samples = new Float32Array(Math.round((durationMs / 1000) * SYNTHESIS_SAMPLE_RATE));
  return samples.map(() => (random() * 2 - 1) * NOISE_AMPLITUDE);
}

function mixSyllable(target: Samples, call: Call, pitchHz: number, random: Random): void {
  const [startPitch, middlePitch, endPitch] = call.pitchContour;
  const gain = 0.2 + 0.15 * random();
  const skew = 0.6 + 0.6 * random();
  let phase = 0;

  for (let index = 0; index < target.length; index++) {
    const progress = index / target.length;
    const pitch =
      startPitch * (1 - progress) ** 2 +
      middlePitch * 2 * progress * (1 - progress) +
      endPitch * progress ** 2;
    phase += (2 * Math.PI * pitchHz * pitch) / SYNTHESIS_SAMPLE_RATE;

    // The mouth opens and closes ("m-ee-ow"): an open mouth is louder and has more harmonics.
    const opening = Math.sin(Math.PI * progress ** skew);
    let tone = 0;
    for (let harmonic = 1, weight = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
      tone += weight * Math.sin(harmonic * phase);
      weight *= 0.3 + 0.45 * opening;
    }
    const trill =
      1 - call.trillDepth * Math.sin((Math.PI * TRILL_HZ * index) / SYNTHESIS_SAMPLE_RATE) ** 2;
    target[index] += gain * opening * trill * tone;
  }
}

/** Adds `call` to `target`, stretched to the length of `target`. */
function mixCall(target: Samples, call: Call, pitchHz: number, random: Random): void {
  const syllableLength = target.length / call.syllableCount;
  for (let index = 0; index < call.syllableCount; index++) {
    const start = (index + 0.04) * syllableLength;
    const end = (index + 0.85 + 0.15 * random()) * syllableLength;
    mixSyllable(target.subarray(start, end), call, pitchHz, random);
  }
}

export function synthesizeMeow(
  call: Call,
  durationMs: number,
  pitchHz: number,
  random: Random,
): Samples {
  const samples = createNoise(durationMs, random);
  mixCall(samples, call, pitchHz, random);
  return samples;
}

/** Room noise with a call after 0.4 s, and further calls at irregular intervals. */
export function synthesizeRoom(durationMs: number): Samples {
  const random = createRandom(durationMs);
  const samples = createNoise(durationMs, random);
  const calls = Object.values(CALLS);
  const toIndex = (timeMs: number) => (timeMs / 1000) * SYNTHESIS_SAMPLE_RATE;

  for (let index = 0, startMs = 400; startMs < durationMs; index++) {
    const call = calls[index % calls.length];
    const target = samples.subarray(toIndex(startMs), toIndex(startMs + call.durationMs));
    mixCall(target, call, ROOM_PITCH_HZ, random);
    startMs += call.durationMs + 1000 + (random() * durationMs) / 10;
  }
  return samples;
}
