/** Set-up for the iOS and Android presets. */
import { configure } from '@testing-library/react-native';

// The libraries' own mocks. Reanimated's lacks one hook.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// Hermes lacks these, so the screens must manage without them.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale', 'Segmenter'])
  delete Intl[name];

// The text decoder picks its code on loading. With Node's Buffer hidden it picks what a phone runs.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

configure({ asyncUtilTimeout: 20_000 });
