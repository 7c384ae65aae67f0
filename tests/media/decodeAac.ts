export type DecodedAudio = { channels: Float32Array[]; sampleRate: number };

// The decoder is an ES module that uses `import.meta`, so Node loads it, outside Jest's sandbox.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
const aacDecoder: typeof import('@audio/decode-aac') = requireNatively('@audio/decode-aac');

/**
 * Compiles the decoder's WebAssembly. That takes real time, which a test does not spend while it
 * waits on fake timers. Later decodes need only microtasks.
 */
export async function prepareDecoder(): Promise<void> {
  (await aacDecoder.decoder()).free();
}

/**
 * Decodes an `.m4a` with FAAD2, which shares no code with the app, and applies its edit list. It
 * omits the first packet, so a file without a pre-roll packet starts up to 1,024 samples late.
 */
export async function decodeAac(bytes: Uint8Array): Promise<DecodedAudio> {
  const { channelData, sampleRate } = await aacDecoder.default(bytes);
  return { channels: channelData, sampleRate };
}
