import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioBufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  type EncodedPacket,
} from 'mediabunny';

export const SAMPLES_PER_PACKET = 1024;

export type Samples = Float32Array<ArrayBuffer>;

/** The first packet is the encoder's pre-roll. */
export type AacStream = {
  sampleRate: number;
  packets: EncodedPacket[];
  metadata?: EncodedAudioChunkMetadata;
};

type AacEncoder = { add(samples: Samples): void; finish(): Promise<AacStream> };

const BITS_PER_SAMPLE = 2;

// Chromium on Linux decodes AAC but has no encoder for it.
registerAacEncoder();

export function createAudioBuffer(samples: Samples, sampleRate: number): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** Each encoder starts a WebAssembly worker, so encode many short clips as one stream. */
export async function startAacEncoder(sampleRate: number): Promise<AacEncoder> {
  const stream: AacStream = { sampleRate, packets: [] };
  const source = new AudioBufferSource({
    codec: 'aac',
    bitrate: sampleRate * BITS_PER_SAMPLE,
    onEncodedPacket(packet, metadata) {
      stream.packets.push(packet);
      stream.metadata ??= metadata;
    },
  });
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() });
  output.addAudioTrack(source);
  await output.start();

  let queue = Promise.resolve();
  return {
    add(samples) {
      queue = queue.then(() => source.add(createAudioBuffer(samples, sampleRate)));
    },
    async finish() {
      await queue;
      await output.finalize();
      return stream;
    },
  };
}

export async function encodeAac(samples: Samples, sampleRate: number): Promise<AacStream> {
  const encoder = await startAacEncoder(sampleRate);
  encoder.add(samples);
  return encoder.finish();
}

/** An `.m4a` file of `durationMs` from `firstPacketIndex`. A shorter stream is repeated. */
export async function createM4aFile(
  { sampleRate, packets, metadata }: AacStream,
  durationMs: number,
  firstPacketIndex = 0,
): Promise<Blob> {
  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();

  const sampleCount = Math.round((durationMs / 1000) * sampleRate);
  let packetIndex = firstPacketIndex;
  for (let start = -SAMPLES_PER_PACKET; start < sampleCount; start += SAMPLES_PER_PACKET) {
    const packet = packets[packetIndex++ % packets.length].clone({
      timestamp: start / sampleRate,
      duration: Math.min(SAMPLES_PER_PACKET, sampleCount - start) / sampleRate,
    });
    await source.add(packet, metadata);
  }
  await output.finalize();
  return new Blob([output.target.buffer as ArrayBuffer], { type: 'audio/mp4' });
}
