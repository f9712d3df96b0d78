import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { act } from 'react';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of one second is too short for the whole app on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

function runWithActEnvironment(isActEnvironment: boolean, update: () => void): void {
  const previousValue: unknown = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT');
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', isActEnvironment);
  try {
    update();
  } finally {
    Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', previousValue);
  }
}

/** Also acts inside waitFor, which turns the flag off, so that no commit slips past the end of the wait. */
function runInsideAct(update: () => void): void {
  runWithActEnvironment(true, () => act(() => void update()));
}

// A query result or FlashList's first frame can arrive between two awaited steps of a test.
notifyManager.setNotifyFunction(runInsideAct);
// react-native-worklets replaces requestAnimationFrame when it is imported, so this waits for the imports.
beforeAll(() => {
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) => requestFrame((time) => runInsideAct(() => callback(time)));
});

// A real timer, such as the tab navigator's 32 ms after each transition, belongs to no step of a test, so it
// runs as in waitFor. Wrapping each one in act would end the scope of a render that is still being awaited.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (setRealTimeout, _receiver, [callback, delayMs, ...callbackArguments]) =>
    setRealTimeout(() => runWithActEnvironment(false, () => callback(...callbackArguments)), delayMs),
});
