import type { AudioDecoder } from '../types';

type AudioApi = typeof import('react-native-audio-api');

// The native decoder reads an input on another thread without keeping it from garbage collection.
const pendingInputs = new Set<ArrayBuffer>();

let audioApi: AudioApi | undefined;

// Evaluating the library installs its native audio engine, which launch does not need.
function loadAudioApi(): AudioApi {
  const library: AudioApi = require('react-native-audio-api');
  // expo-audio owns the audio session.
  library.AudioManager.disableSessionManagement();
  return library;
}

export const nativeAudioDecoder: AudioDecoder = {
  async decode(bytes, sampleRate) {
    audioApi ??= loadAudioApi();
    pendingInputs.add(bytes);
    try {
      const buffer = await audioApi.decodeAudioData(bytes, sampleRate);
      return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      );
    } finally {
      pendingInputs.delete(bytes);
    }
  },
};
