import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
