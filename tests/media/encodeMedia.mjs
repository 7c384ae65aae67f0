// Child process of createMediaFile.ts. Reads planar 32-bit PCM from stdin and options from argv,
// and writes a media file to stdout.
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  NullTarget,
  Output,
} from 'mediabunny';
import { buffer } from 'node:stream/consumers';

const PACKET_SAMPLE_COUNT = 1024;
const BITRATE_PER_CHANNEL = 64_000;
// The app never decodes a video track, so its frames are filler.
const VIDEO_FRAME = new Uint8Array(2000).fill(0x55);
const VIDEO_CONFIG = {
  codec: 'avc1.42000a',
  codedWidth: 16,
  codedHeight: 16,
  description: new Uint8Array([1, 0x42, 0, 0x0a, 0xff, 0xe0, 0]),
};
const OUTPUT_FORMATS = {
  mp4: () => new Mp4OutputFormat({ fastStart: false }),
  mov: () => new MovOutputFormat({ fastStart: false }),
  fastStart: () => new Mp4OutputFormat({ fastStart: 'in-memory' }),
  fragmented: () => new Mp4OutputFormat({ fastStart: 'fragmented' }),
};

const options = JSON.parse(process.argv[2]);
const { sampleRate, channelCount: numberOfChannels } = options;
const durationSeconds = options.durationMs / 1000;
const pcm = new Float32Array(new Uint8Array(await buffer(process.stdin)).buffer);

async function encodeAac() {
  registerAacEncoder();
  const payloads = [];
  let decoderConfig;
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: BITRATE_PER_CHANNEL * numberOfChannels,
    onEncodedPacket(packet, metadata) {
      payloads.push(packet.data);
      decoderConfig ??= metadata.decoderConfig;
    },
  });
  const output = new Output({ format: OUTPUT_FORMATS.mp4(), target: new NullTarget() });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data: pcm,
    format: 'f32-planar',
    numberOfChannels,
    sampleRate,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return { payloads, decoderConfig };
}

async function addAacPackets(source) {
  const { payloads, decoderConfig } = await encodeAac();
  const [primingPayload, ...signalPayloads] = payloads;
  const sampleCount = Math.round(durationSeconds * sampleRate);
  for (let index = -1; index * PACKET_SAMPLE_COUNT < sampleCount; index++) {
    const startSample = index * PACKET_SAMPLE_COUNT;
    const packet = new EncodedPacket(
      index === -1 ? primingPayload : signalPayloads[index % signalPayloads.length],
      'key',
      options.audioStartMs / 1000 + startSample / sampleRate,
      Math.min(PACKET_SAMPLE_COUNT, sampleCount - startSample) / sampleRate,
    );
    await source.add(packet, { decoderConfig });
  }
}

async function addPcmPacket(source) {
  const data = new Uint8Array(Math.round(durationSeconds * sampleRate) * 2).fill(1);
  const decoderConfig = { codec: 'pcm-s16', numberOfChannels: 1, sampleRate };
  await source.add(new EncodedPacket(data, 'key', 0, durationSeconds), { decoderConfig });
}

async function addVideoPackets(source) {
  for (let second = 0; second < options.audioStartMs / 1000 + durationSeconds; second++) {
    const packet = new EncodedPacket(VIDEO_FRAME, 'key', second, 1);
    await source.add(packet, { decoderConfig: VIDEO_CONFIG });
  }
}

const output = new Output({ format: OUTPUT_FORMATS[options.layout](), target: new BufferTarget() });
const trackWriters = [];
if (options.hasVideo) {
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  trackWriters.push(() => addVideoPackets(source));
}
for (const codec of options.audioCodecs) {
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  trackWriters.push(() => (codec === 'aac' ? addAacPackets(source) : addPcmPacket(source)));
}
output.setMetadataTags({
  creationTime: options.createdAt ? new Date(options.createdAt) : null,
  raw: options.location ? { '©xyz': options.location } : {},
});
await output.start();
for (const writeTrack of trackWriters) await writeTrack();
await output.finalize();
process.stdout.write(new Uint8Array(output.target.buffer));
