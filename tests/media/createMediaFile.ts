import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import path from 'node:path';

import { prepareDecoder } from './decodeAac';
import { createTone, type Signal } from './signals';

export type AudioFileOptions = {
  durationMs: number;
  /** Defaults to a steady tone. */
  signal?: Signal;
  /** Encodes only this much of `signal` and repeats it, which makes a long file quick to create. */
  loopMs?: number;
  sampleRate?: number;
  channelCount?: number;
};

export type VideoFileOptions = AudioFileOptions & {
  /** The codec of each audio track. Defaults to one AAC track; `[]` gives a video without audio. */
  audioCodecs?: ('aac' | 'pcm-s16')[];
  /** When the audio starts in the video. `durationMs` is the length of the audio. */
  audioStartMs?: number;
  layout?: 'mp4' | 'mov' | 'fastStart' | 'fragmented';
  createdAt?: Date;
  /** An ISO 6709 location tag. */
  location?: string;
};

const DEFAULT_SIGNAL = createTone(440, 0.5);
const DEFAULT_LOOP_MS = 2000;

const filesByInputHash = new Map<string, Uint8Array>();

function renderPlanarPcm(
  signal: Signal,
  sampleCount: number,
  sampleRate: number,
  channelCount: number,
) {
  const pcm = new Float32Array(sampleCount * channelCount);
  for (let index = 0; index < pcm.length; index++) {
    pcm[index] = signal((index % sampleCount) / sampleRate, Math.floor(index / sampleCount));
  }
  return new Uint8Array(pcm.buffer);
}

async function createMediaFile(options: VideoFileOptions, hasVideo: boolean) {
  const {
    durationMs,
    signal = DEFAULT_SIGNAL,
    loopMs = options.signal ? durationMs : DEFAULT_LOOP_MS,
    sampleRate = 44_100,
    channelCount = 1,
    audioCodecs = ['aac'],
    audioStartMs = 0,
    layout = 'mp4',
    createdAt,
    location,
  } = options;
  const sampleCount = Math.round((Math.min(loopMs, durationMs) * sampleRate) / 1000);
  const pcm = renderPlanarPcm(signal, sampleCount, sampleRate, channelCount);
  const json = JSON.stringify({
    durationMs,
    sampleRate,
    channelCount,
    audioCodecs,
    audioStartMs,
    layout,
    createdAt,
    location,
    hasVideo,
  });

  const inputHash = createHash('sha1').update(json).update(pcm).digest('hex');
  // The encoder needs ES modules and a worker thread, which Jest's sandbox does not offer.
  const bytes =
    filesByInputHash.get(inputHash) ??
    execFileSync(process.execPath, [path.join(__dirname, 'encodeMedia.mjs'), json], {
      input: pcm,
      maxBuffer: Infinity,
    });
  filesByInputHash.set(inputHash, bytes);
  await prepareDecoder();
  return new Uint8Array(bytes);
}

/** An `.m4a` with real AAC-LC, mono at 44.1 kHz by default, that presents exactly `durationMs`. */
export function createAudioFile(options: AudioFileOptions): Promise<Uint8Array> {
  return createMediaFile(options, false);
}

/** A video with the audio of `createAudioFile`. Its video track cannot be decoded. */
export function createVideoFile(options: VideoFileOptions): Promise<Uint8Array> {
  return createMediaFile(options, true);
}
