import { createAudioBuffer, type Samples } from '../audio/encodeAac';
import { SYNTHESIS_SAMPLE_RATE, synthesizeRoom } from '../audio/synthesize';
import { isConditionActive } from '../conditions';

const SYNTHESIZED_LOOP_MS = 12_000;

export async function isRealMicrophoneUsed(): Promise<boolean> {
  if (isConditionActive('microphoneSynthesized')) return false;
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'audioinput');
}

async function connectRealMicrophone(context: AudioContext, node: AudioNode): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    // These filters are tuned for speech, and remove most of a meow.
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  context.createMediaStreamSource(stream).connect(node);
  return () => stream.getTracks().forEach((track) => track.stop());
}

function connectSynthesizedMeow(context: AudioContext, node: AudioNode): () => void {
  const buffer = createAudioBuffer(synthesizeRoom(SYNTHESIZED_LOOP_MS), SYNTHESIS_SAMPLE_RATE);
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  source.connect(node);
  source.start();
  return () => source.stop();
}

/** Sends blocks of mono samples to `onSamples` until the returned function is called. */
export async function openMicrophone(
  sampleRate: number,
  onSamples: (samples: Samples) => void,
): Promise<() => Promise<void>> {
  if (isConditionActive('microphoneFails')) throw new Error('The microphone is busy');

  const context = new AudioContext({ sampleRate });
  await context.audioWorklet.addModule('/sampleForwarder.js');
  const forwarder = new AudioWorkletNode(context, 'sample-forwarder', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  forwarder.port.onmessage = ({ data }) => onSamples(data);
  const stopSource = (await isRealMicrophoneUsed())
    ? await connectRealMicrophone(context, forwarder)
    : connectSynthesizedMeow(context, forwarder);

  return () => {
    stopSource();
    return context.close();
  };
}
