import { configure } from '@testing-library/react-native';
import React from 'react';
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

/** React has no public way to tell, and a nested act() would close a scope that a test is still awaiting. */
function isActScopeOpen(): boolean {
  const internals = Reflect.get(React, '__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE');
  return (internals as { actQueue: unknown }).actQueue !== null;
}

/** Also acts inside waitFor, which turns the flag off, so that no commit slips past the end of the wait. */
function runInsideAct(update: () => void): void {
  const isActEnvironment: unknown = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT');
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', true);
  try {
    if (isActScopeOpen()) update();
    else React.act(() => void update());
  } finally {
    Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', isActEnvironment);
  }
}

// Timers update state between two awaited steps of a test: each query result, FlashList's first animation
// frame, and the tab navigator 32 ms after a transition.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (setRealTimeout, _receiver, [callback, delayMs, ...callbackArguments]) =>
    setRealTimeout(() => runInsideAct(() => callback(...callbackArguments)), delayMs),
});
