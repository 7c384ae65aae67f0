import { useEffect, useReducer, type ReactNode } from 'react';

import { isConditionActive, setCondition, simulateIncomingCall } from '../conditions';
import { SCENARIOS } from '../scenarios/scenarios';
import { resetScenario } from '../scenarios/scenarioStorage';
import type { Condition, ScenarioName } from '../types';

const CONDITION_LABELS: [Condition, string][] = [
  ['microphoneDenied', 'Microphone denied'],
  ['cameraDenied', 'Camera denied'],
  ['libraryDenied', 'Photo library denied'],
  ['diskFull', 'Disk full'],
  ['microphoneFails', 'Microphone fails'],
  ['microphoneSynthesized', 'Record a synthesized meow'],
];

type Props = { scenario: ScenarioName };

export function Controls({ scenario }: Props): ReactNode {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  // The app's "Open Settings" changes the permission conditions from inside the iframe.
  useEffect(() => {
    window.addEventListener('storage', rerender);
    return () => window.removeEventListener('storage', rerender);
  }, []);

  return (
    <aside className="controls" aria-label="Preview controls">
      <h1>Cat Meow Diary</h1>
      <p>Browser preview of the phone app</p>

      <h2>Scenario</h2>
      <div className="group">
        {Object.entries(SCENARIOS).map(([name, { title, description }]) => (
          <label key={name} className="row">
            <span>
              {title}
              <small>{description}</small>
            </span>
            <input
              type="radio"
              name="scenario"
              checked={name === scenario}
              onChange={() => location.assign(`/?scenario=${name}`)}
            />
          </label>
        ))}
        <button className="row destructive" onClick={() => resetScenario(scenario)}>
          Reset this scenario
        </button>
      </div>

      <h2>Device</h2>
      <div className="group">
        {CONDITION_LABELS.map(([condition, label]) => (
          <label key={condition} className="row">
            {label}
            <input
              type="checkbox"
              checked={isConditionActive(condition)}
              onChange={({ target }) => {
                setCondition(condition, target.checked);
                rerender();
              }}
            />
          </label>
        ))}
        <button className="row" onClick={simulateIncomingCall}>
          Simulate an incoming call
        </button>
      </div>
    </aside>
  );
}
