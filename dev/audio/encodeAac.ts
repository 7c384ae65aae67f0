import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

export const SAMPLE_RATE = 44_100;

export type Samples = Float32Array<ArrayBuffer>;

const BITS_PER_SAMPLE = 2;

// Chromium on Linux decodes AAC but has no encoder for it.
registerAacEncoder();

export function createAudioBuffer(samples: Samples, sampleRate: number): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** Encodes mono `samples` as an `.m4a` file. */
export async function encodeAac(samples: Samples, sampleRate: number): Promise<Blob> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'aac', bitrate: sampleRate * BITS_PER_SAMPLE });
  output.addAudioTrack(source);
  await output.start();
  await source.add(createAudioBuffer(samples, sampleRate));
  await output.finalize();
  return new Blob([output.target.buffer as ArrayBuffer], { type: 'audio/mp4' });
}
