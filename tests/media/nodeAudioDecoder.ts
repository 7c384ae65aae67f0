import { loadMediabunny } from '@/audio/loadMediabunny';
import type { AudioDecoder } from '@/services/types';

import { decodeAac } from './decodeAac';

const PACKET_SAMPLE_COUNT = 1024;

/** The part of the first packet that the file presents, and that `decodeAac` omits. */
async function getOmittedSeconds(bytes: ArrayBuffer): Promise<number> {
  const { BufferSource, Input, MP4 } = loadMediabunny();
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const [track] = await input.getAudioTracks();
  const packetSeconds = PACKET_SAMPLE_COUNT / (await track.getSampleRate());
  return Math.max(0, (await track.getFirstTimestamp()) + packetSeconds);
}

/** Takes the nearest sample, which keeps the peaks that the app measures. */
function resample(samples: Float32Array, ratio: number, leadingZeroCount: number): Float32Array {
  const sampleCount = Math.floor(samples.length / ratio);
  const output = new Float32Array(leadingZeroCount + sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    output[leadingZeroCount + index] = samples[Math.floor(index * ratio)];
  }
  return output;
}

/** An `AudioDecoder` for Node whose output is aligned like that of FFmpeg on the phone. */
export const nodeAudioDecoder: AudioDecoder = {
  async decode(bytes, sampleRate) {
    const decoded = await decodeAac(new Uint8Array(bytes));
    if (decoded.channels.length === 0) throw new Error('bytes contains no decodable AAC packet');
    const leadingZeroCount = Math.round((await getOmittedSeconds(bytes)) * sampleRate);
    const ratio = decoded.sampleRate / sampleRate;
    return decoded.channels.map((samples) => resample(samples, ratio, leadingZeroCount));
  },
};
