import { TIME_STEP_MS } from '@/domain/limits';

import type { Random } from '../../benchmarks/generateDiary';
import { encodeAac } from '../audio/encodeAac';
import { getCall, synthesizeMeow } from '../audio/synthesize';
import { getWaveform } from '../audio/waveform';

export type SynthesizedClip = { blob: Blob; durationMs: number; waveform: number[] };

// Encoding time is proportional to the sample rate, and a scenario is encoded when it first opens.
export const SCENARIO_SAMPLE_RATE = 16_000;

export async function createClip(
  meaningId: string,
  pitchHz: number,
  random: Random,
): Promise<SynthesizedClip> {
  const call = getCall(meaningId);
  const stepCount = Math.round((call.durationMs * (0.7 + 0.8 * random())) / TIME_STEP_MS);
  const durationMs = stepCount * TIME_STEP_MS;
  const samples = synthesizeMeow(call, durationMs, {
    pitchHz: pitchHz * (0.95 + 0.1 * random()),
    sampleRate: SCENARIO_SAMPLE_RATE,
    random,
  });
  const blob = await encodeAac(samples, SCENARIO_SAMPLE_RATE);
  return { blob, durationMs, waveform: getWaveform(samples) };
}
