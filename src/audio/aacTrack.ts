import type { EncodedPacket, EncodedPacketSink, Input, InputAudioTrack } from 'mediabunny';

import { AppError } from '@/domain/AppError';
import { TIME_STEP_MS } from '@/domain/limits';
import type { ByteReader, FilePath, FileSystem } from '@/services/types';

import { readEditWindow, UNBOUNDED_WINDOW } from './editList';
import { loadMediabunny } from './loadMediabunny';
import { mapReadErrors } from './mapReadErrors';
import { readByteRange } from './readByteRange';
import { getSoundFormatName } from './soundFormats';

export type AacTrack = {
  path: FilePath;
  input: Input;
  packetSink: EncodedPacketSink;
  decoderConfig: AudioDecoderConfig;
  firstPacket: EncodedPacket;
  /** The packet timestamp at which the app's 0 ms lies. */
  startSeconds: number;
  /** A multiple of `TIME_STEP_MS`. */
  totalMs: number;
};

const READ_CACHE_BYTES = 65_536;

function createInput(reader: ByteReader): Input {
  const { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } = loadMediabunny();
  const source = new CustomSource({
    getSize: () => reader.size,
    read: (start, end) => readByteRange(reader, start, end),
    maxCacheSize: READ_CACHE_BYTES,
    prefetchProfile: 'none',
  });
  return new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
}

async function selectAacTrack(input: Input): Promise<InputAudioTrack> {
  const tracks = await input.getTracks();
  if (tracks.length === 0) throw new Error('The file has no track');

  const audioTracks = await input.getAudioTracks();
  if (audioTracks.length === 0) throw new AppError('no_sound', 'The file has no audio track');

  for (const track of audioTracks) {
    if ((await track.getCodec()) === 'aac') return track;
  }
  const detail = await getSoundFormatName(audioTracks[0]);
  throw new AppError('unsupported_codec', `The audio codec is ${detail}, not AAC`, { detail });
}

/** Older Android versions store a late start as a long first packet, not as an empty edit. */
async function findFirstPacket(packetSink: EncodedPacketSink): Promise<EncodedPacket> {
  const first = await packetSink.getFirstPacket();
  if (!first) throw new AppError('no_sound', 'The AAC track has no packet');
  const second = await packetSink.getNextPacket(first);
  return second && first.duration > 3 * second.duration ? second : first;
}

async function readAacTrack(path: FilePath, reader: ByteReader, input: Input): Promise<AacTrack> {
  const { EncodedPacketSink, IsobmffInputFormat } = loadMediabunny();
  const track = await selectAacTrack(input);
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig) throw new Error('The AAC track has no decoder configuration');

  const hasEditList = (await input.getFormat()) instanceof IsobmffInputFormat;
  const editWindow = hasEditList ? readEditWindow(reader, track.id) : UNBOUNDED_WINDOW;
  const packetSink = new EncodedPacketSink(track);
  const firstPacket = await findFirstPacket(packetSink);
  const startSeconds = Math.max(editWindow.startSeconds, firstPacket.timestamp);
  const endSeconds = Math.min(editWindow.endSeconds, await track.computeDuration());
  // Rounding first keeps a floating-point 2.9999… s from losing a whole step.
  const durationMs = Math.max(0, Math.round((endSeconds - startSeconds) * 1000));
  const totalMs = durationMs - (durationMs % TIME_STEP_MS);
  return { path, input, packetSink, decoderConfig, firstPacket, startSeconds, totalMs };
}

/** Opens the first AAC track of `path` for the duration of `callback`, whose errors pass through. */
export async function withAacTrack<T>(
  fileSystem: FileSystem,
  path: FilePath,
  callback: (track: AacTrack) => Promise<T>,
): Promise<T> {
  const reader = await mapReadErrors(path, () => fileSystem.openReader(path));
  const input = createInput(reader);
  try {
    return await callback(await mapReadErrors(path, () => readAacTrack(path, reader, input)));
  } finally {
    input.dispose();
    reader.close();
  }
}
