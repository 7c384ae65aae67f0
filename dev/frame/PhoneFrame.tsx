import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useState, type ReactNode, type SyntheticEvent } from 'react';

import type { ScenarioName } from '../types';
import { Controls } from './Controls';

type Props = { scenario: ScenarioName };

function getScenarioUrl(href: string, scenario: ScenarioName): string {
  const url = new URL(href);
  url.searchParams.set('scenario', scenario);
  return url.href;
}

/** Shows the app in an iframe, so that its window and its modals have a phone's dimensions. */
export function PhoneFrame({ scenario }: Props): ReactNode {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const [initialUrl] = useState(() => getScenarioUrl(location.href, scenario));

  // The address bar follows the app's route, so that a reload opens the same screen.
  function trackRoute({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const appWindow = currentTarget.contentWindow;
    appWindow?.navigation.addEventListener('currententrychange', () => {
      history.replaceState(null, '', getScenarioUrl(appWindow.location.href, scenario));
    });
  }

  return (
    <main className="frame">
      <iframe title="Cat Meow Diary" src={initialUrl} onLoad={trackRoute} />
      <Controls scenario={scenario} />
    </main>
  );
}
