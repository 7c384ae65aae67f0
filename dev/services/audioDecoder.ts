import type { AudioDecoder } from '@/services/types';

export const audioDecoder: AudioDecoder = {
  async decode(bytes, sampleRate) {
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    // decodeAudioData detaches its argument.
    const audio = await context.decodeAudioData(bytes.slice(0));
    return Array.from({ length: audio.numberOfChannels }, (_, index) =>
      audio.getChannelData(index),
    );
  },
};
