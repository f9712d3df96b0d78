import { notifyManager } from '@tanstack/react-query';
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

// A query can finish between two awaited steps of a test, where React expects updates inside act().
// Inside waitFor, which turns the flag off, act() keeps the commit from slipping past the wait's end.
notifyManager.setNotifyFunction((notifyObserver) => {
  const isActEnvironment: unknown = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT');
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', true);
  try {
    act(() => void notifyObserver());
  } finally {
    Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', isActEnvironment);
  }
});
