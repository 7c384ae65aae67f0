import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { setCondition, simulateIncomingCall } from './conditions';
import { PhoneFrame } from './frame/PhoneFrame';
import { resolveScenario } from './scenarios/resolveScenario';
import { loadScenario, resetScenario } from './scenarios/scenarioStorage';
import { createPreviewServices } from './services/createPreviewServices';
import type { ScenarioName } from './types';

const WIDE_WINDOW_QUERY = '(width >= 820px)';

async function startApp(scenario: ScenarioName): Promise<void> {
  const { keyValueStore, fileSystem } = await loadScenario(scenario);
  const services = createPreviewServices(keyValueStore, fileSystem);
  registerRootComponent(() => <AppRoot services={services} />);
  window.preview = {
    setCondition,
    simulateIncomingCall,
    reset: () => resetScenario(scenario),
    listFiles: (directory) => fileSystem.list(directory),
    getFile: (path) => fileSystem.getBlob(path),
  };
}

const scenario = resolveScenario();

if (window === window.top && matchMedia(WIDE_WINDOW_QUERY).matches) {
  registerRootComponent(() => <PhoneFrame scenario={scenario} />);
} else {
  void startApp(scenario);
}
