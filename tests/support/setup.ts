// Registers the libraries' own mocks for gestures and animations before any screen imports them.
import 'expo-router/testing-library';

import { Dimensions } from 'react-native';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
