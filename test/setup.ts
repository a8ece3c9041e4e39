import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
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

// Hermes lacks these, so code that needs one must fail here unless it loads a polyfill.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
