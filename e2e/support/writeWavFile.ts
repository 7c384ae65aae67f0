import {
  AudioSample,
  AudioSampleSource,
  FilePathTarget,
  Output,
  WavOutputFormat,
} from 'mediabunny';

/** Writes mono `samples` as 16-bit PCM, for the `microphoneWavPath` option. */
export async function writeWavFile(
  path: string,
  samples: Float32Array,
  sampleRate: number,
): Promise<void> {
  const output = new Output({ format: new WavOutputFormat(), target: new FilePathTarget(path) });
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
}
