import { TIME_STEP_MS } from '@/domain/limits';

import { createRandom } from '../../benchmarks/generateDiary';
import { createM4aFile, encodeAac, SAMPLES_PER_PACKET } from '../audio/encodeAac';
import { getCall, SYNTHESIS_SAMPLE_RATE, synthesizeMeow } from '../audio/synthesize';
import { getWaveform } from '../audio/waveform';

export type ClipDefinition = { meaningId: string; pitchHz: number };
export type SynthesizedClip = { blob: Blob; durationMs: number; waveform: number[] };

/** One clip for each definition. Clips of equal definitions vary in length and pitch. */
export async function createClips(definitions: ClipDefinition[]): Promise<SynthesizedClip[]> {
  const random = createRandom(1);
  let packetCount = 0;
  const meows = definitions.map(({ meaningId, pitchHz }) => {
    const call = getCall(meaningId);
    const stepCount = Math.round((call.durationMs * (0.7 + 0.8 * random())) / TIME_STEP_MS);
    const durationMs = stepCount * TIME_STEP_MS;
    const samples = synthesizeMeow(call, durationMs, pitchHz * (0.95 + 0.1 * random()), random);
    const firstPacketIndex = packetCount;
    packetCount += Math.ceil(samples.length / SAMPLES_PER_PACKET);
    return { samples, durationMs, firstPacketIndex };
  });

  const allSamples = new Float32Array(packetCount * SAMPLES_PER_PACKET);
  for (const meow of meows)
    allSamples.set(meow.samples, meow.firstPacketIndex * SAMPLES_PER_PACKET);
  const stream = await encodeAac(allSamples, SYNTHESIS_SAMPLE_RATE);

  return Promise.all(
    meows.map(async ({ samples, durationMs, firstPacketIndex }) => ({
      blob: await createM4aFile(stream, durationMs, firstPacketIndex),
      durationMs,
      waveform: getWaveform(samples),
    })),
  );
}
