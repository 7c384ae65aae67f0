export type ScenarioName = 'default' | 'sample' | 'large' | 'stress' | 'unreadable';

/** A simulated state of the device. */
export type Condition =
  | 'microphoneDenied'
  | 'cameraDenied'
  | 'libraryDenied'
  | 'diskFull'
  | 'microphoneFails'
  | 'microphoneSynthesized';

/** The controls for scripts and the browser console. */
export type PreviewApi = {
  setCondition(condition: Condition, isActive: boolean): void;
  simulateIncomingCall(): void;
  reset(): Promise<void>;
  listFiles(directory: string): Promise<string[]>;
  getFile(path: string): Blob;
};

declare global {
  interface Window {
    /** Defined in the app's window, once the scenario has loaded. */
    preview: PreviewApi;
  }
}
