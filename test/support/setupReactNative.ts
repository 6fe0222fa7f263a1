import 'react-native-gesture-handler/jestSetup';

import { act } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { assertNoReportedErrors } from './reportedErrors';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.requireActual('react-native-reanimated').setUpTests();

// Each export is a getter that calls `require`, which Jest would resolve again for every element.
// The first read comes after a test file's `jest.mock` calls, so they still apply.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// The preset's `performance.now` is a mock, which would record each call of React's scheduler.
performance.now = Date.now;

jest.useFakeTimers();

// The preset's font scale is 2, at which screens use their layout for large text.
const dimensions = { ...reactNative.Dimensions.get('window'), fontScale: 1 };
reactNative.Dimensions.set({ window: dimensions, screen: dimensions });

// React captures a stack for every element, only to print it with a warning. All share one here.
const elementStack = new Error('react-stack-top-frame');
globalThis.Error = new Proxy(Error, {
  apply: (createError, _this, [message, options]) =>
    message === elementStack.message ? elementStack : createError(message, options),
});

// Each query of the testing library captures a stack, and Jest's limit of 100 frames slows it.
// jest-expo finds a native module's mock through the stack, which needs more than 4.
Error.stackTraceLimit = 12;

// react-native-modal uses InteractionManager, whose deprecation notice would repeat in every file.
const { warn } = console;
console.warn = (...warning) => {
  if (!String(warning[0]).startsWith('InteractionManager has been deprecated')) warn(...warning);
};

// sonner-native keeps its toasts in a module-level store.
afterEach(() => act(() => void toast.dismiss()));

afterEach(assertNoReportedErrors);
