import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { CalendarProvider } from './hooks/useCalendar';
import { PlaybackContext } from './hooks/usePlayback';
import { ServicesContext } from './hooks/useServices';
import { PlaybackController } from './playback/PlaybackController';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const [playback] = useState(() => new PlaybackController(services.player));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PlaybackContext value={playback}>
            <CalendarProvider>{children}</CalendarProvider>
          </PlaybackContext>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
