import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { computeEnvelope } from '@/audio/computeEnvelope';
import { extractAudio, type ExtractedAudio } from '@/audio/extractAudio';
import { findLoudestPart } from '@/audio/findLoudestPart';
import { trimAudio } from '@/audio/trimAudio';
import type { AudioServices } from '@/audio/types';
import { AppError } from '@/domain/AppError';

import { createNodeFileSystem } from './nodeFileSystem';
import type { Expectation } from './readExpectations';
import { decodeAac, nodeAudioDecoder } from '../../tests/media';

// One packet of HE-AAC, or two of AAC-LC.
const DURATION_TOLERANCE_SAMPLES = 2048;
// The tags of QuickTime and Android, of 3GPP, and of Apple's metadata keys.
const LOCATION_TAGS = ['©xyz', 'loci', 'ISO6709'];

function assertField(name: string, actual: string, expected: string): void {
  assert.ok(actual === expected, `${name} is "${actual}", expected "${expected}"`);
}

/** Trims the loudest part of the draft, verifies the clip, and returns a summary. */
async function checkClip(services: AudioServices, draftPath: string, totalMs: number) {
  const range = findLoudestPart(await computeEnvelope(services, draftPath, totalMs), totalMs);
  const clip = await trimAudio(services, draftPath, `${draftPath}.clip.m4a`, range);
  const bytes = fs.readFileSync(clip.path);

  const { channels, sampleRate } = await decodeAac(bytes);
  const isAudible = channels.some((samples) => samples.some((sample) => sample !== 0));
  assert.ok(isAudible, 'The clip decodes to silence');
  const sampleError = channels[0].length - Math.round((clip.durationMs * sampleRate) / 1000);
  assert.ok(
    Math.abs(sampleError) <= DURATION_TOLERANCE_SAMPLES,
    `The clip differs from durationMs (${clip.durationMs}) by ${sampleError} samples`,
  );

  const movieBox = bytes.subarray(bytes.lastIndexOf('moov')).toString('latin1');
  for (const tag of LOCATION_TAGS) assert.ok(!movieBox.includes(tag), `The clip has a ${tag} tag`);
  return `clip ${range.startMs}-${range.endMs} ms, off by ${sampleError} samples`;
}

/** Imports a video as the app does. Resolves to a summary, or rejects with the first mismatch. */
export async function checkVideo(
  videoPath: string,
  expected: Expectation,
  outputDirectory: string,
): Promise<string> {
  assert.ok(fs.existsSync(videoPath), `${videoPath} does not exist`);
  const fileSystem = createNodeFileSystem(outputDirectory);
  const services = { fileSystem, audioDecoder: nodeAudioDecoder };
  const draftPath = path.join(outputDirectory, `${path.basename(videoPath)}.m4a`);

  let audio: ExtractedAudio;
  try {
    audio = await extractAudio(services, videoPath, draftPath);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const outcome = error.code === 'media_unreadable' ? 'unreadable' : error.code;
    assertField('outcome', outcome, expected.outcome);
    assert.ok(!fs.existsSync(draftPath), 'The failed import left its output file');
    return error.detail ? `${outcome} (${error.detail})` : outcome;
  }

  assertField('outcome', 'draft', expected.outcome);
  assertField('total_ms', String(audio.totalMs), expected.totalMs);
  assertField('creation_date', audio.createdAt?.toISOString() ?? '', expected.creationDate);
  return `draft of ${audio.totalMs} ms, ${await checkClip(services, draftPath, audio.totalMs)}`;
}
