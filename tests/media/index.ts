export { createAudioFile, createVideoFile } from './createMediaFile';
export { decodeAac } from './decodeAac';
export { nodeAudioDecoder } from './nodeAudioDecoder';
export { createBurst, createTone, SILENCE, type Signal, SWEEP } from './signals';
