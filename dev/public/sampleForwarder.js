// An audio worklet that posts each block of its mono input to the recorder.
class SampleForwarder extends globalThis.AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
}

globalThis.registerProcessor('sample-forwarder', SampleForwarder);
