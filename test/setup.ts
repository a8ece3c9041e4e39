import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';

import { resetAppState } from './platform/appState';
import { resetLinking } from './platform/linking';
import { resetNetwork } from './platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  useNetInfo: jest.requireActual('./platform/network').useNetInfo,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
Object.assign(globalThis, { WebSocket });
// Rendering can block the event loop while the server closes an idle connection, which a pooling
// agent would then reuse and fail on.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

// Hermes lacks these, so code that needs one must fail here unless it loads a polyfill.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}

beforeEach(() => {
  resetAppState();
  resetLinking();
  resetNetwork();
});
