import type { EncodedPacket, Target } from 'mediabunny';

import type { TimeRange } from '@/domain/types';

import type { AacTrack } from './aacTrack';
import { loadMediabunny } from './loadMediabunny';
import { mapReadErrors } from './mapReadErrors';
import { createCheckpoint } from './task';
import type { TaskOptions } from './types';

// A packet decodes correctly only after its predecessor. With a pre-roll of more than 3 packets,
// ExoPlayer leaves its gapless path.
const PRE_ROLL_PACKET_COUNT = 2;
// `totalMs` is rounded to a millisecond, so a range can end slightly after the last packet.
const END_TOLERANCE_SECONDS = 0.001;

// Limits that valid AAC stays within. They bound the time and memory that a corrupt table costs.
const MAX_PACKET_BYTES = 16_384;
const MAX_PACKETS_PER_SECOND = 200;

async function findPreRollStart(track: AacTrack, startSeconds: number): Promise<EncodedPacket> {
  const { packetSink, firstPacket, decoderConfig } = track;
  const halfSampleSeconds = 0.5 / decoderConfig.sampleRate;
  let packet = await packetSink.getPacket(startSeconds + halfSampleSeconds);
  for (let count = 0; packet && count < PRE_ROLL_PACKET_COUNT; count++) {
    packet = await packetSink.getPacket(packet.timestamp - halfSampleSeconds);
  }
  return packet && packet.timestamp > firstPacket.timestamp ? packet : firstPacket;
}

function assertPlausiblePacket(packet: EncodedPacket, packetIndex: number, seconds: number): void {
  if (packet.byteLength > MAX_PACKET_BYTES) {
    throw new Error(`Packet ${packetIndex} has ${packet.byteLength} bytes`);
  }
  if (packetIndex > (Math.max(0, seconds) + 1) * MAX_PACKETS_PER_SECOND) {
    throw new Error(`Packet ${packetIndex} starts at only ${seconds} s`);
  }
}

async function copyPackets(
  track: AacTrack,
  { startMs, endMs }: TimeRange,
  target: Target,
  options: TaskOptions,
): Promise<void> {
  const { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } = loadMediabunny();
  const { packetSink, decoderConfig } = track;
  const { sampleRate } = decoderConfig;
  const toSampleCount = (seconds: number) => Math.round(seconds * sampleRate);
  const startSample = toSampleCount(track.startSeconds + startMs / 1000);
  const rangeSampleCount = toSampleCount((endMs - startMs) / 1000);

  const packetSource = new EncodedAudioPacketSource('aac');
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  output.addAudioTrack(packetSource);
  await output.start();

  const passCheckpoint = createCheckpoint(options);
  let packet: EncodedPacket | null = await findPreRollStart(track, startSample / sampleRate);
  let copiedSampleCount = 0;
  for (let packetIndex = 0; packet; packetIndex++) {
    // The muxer derives the edit list from the negative first timestamp and the last duration.
    const packetStart = toSampleCount(packet.timestamp) - startSample;
    if (packetStart >= rangeSampleCount) break;
    copiedSampleCount = Math.min(packetStart + toSampleCount(packet.duration), rangeSampleCount);
    const timestamp = packetStart / sampleRate;
    const duration = (copiedSampleCount - packetStart) / sampleRate;

    assertPlausiblePacket(packet, packetIndex, timestamp);
    await packetSource.add(
      new EncodedPacket(packet.data, 'key', timestamp, duration),
      packetIndex === 0 ? { decoderConfig } : undefined,
    );
    await passCheckpoint(Math.max(0, packetStart / rangeSampleCount));
    packet = await packetSink.getNextPacket(packet);
  }

  if (!packet && rangeSampleCount - copiedSampleCount > END_TOLERANCE_SECONDS * sampleRate) {
    throw new Error(`The packets end before endMs (${endMs})`);
  }
  await output.finalize();
}

/**
 * Writes the packets of `range` to `target` as an `.m4a` whose edit list presents exactly `range`.
 * Nothing is re-encoded, and no metadata is copied.
 */
export function copyAudioRange(
  track: AacTrack,
  range: TimeRange,
  target: Target,
  options: TaskOptions = {},
): Promise<void> {
  return mapReadErrors(track.path, () => copyPackets(track, range, target, options));
}
