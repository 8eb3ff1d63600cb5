import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/root/AppProviders';
import { createStores } from '@/state/stores';

import { createTestServices } from './testServices';
import { getKeyTestId } from '../../scripts/keyTestIds';

/** Renders the real routes and stores over fake services, which it returns. */
export async function launchApp(options = {}) {
  const services = createTestServices(options);
  await renderApp(services, options.url);
  return services;
}

export async function renderApp(services, url = '/') {
  await mountStores(createStores(services), url);
}

export async function mountStores(stores, url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders stores={stores}>{children}</AppProviders>,
  });
  await advanceTime(0);
}

/** New stores over the same storage. */
export async function restartApp(services, url = '/') {
  screen.unmount();
  await renderApp(services, url);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function touchKeys(keys) {
  for (const key of keys) await performGesture(getKeyTestId(key));
}

export async function performGesture(gestureTestId, events = []) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(gestureTestId), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function swipeEntry(entry, translationX = -200) {
  await performGesture(`swipe-${entry.id}`, [{ state: State.END, translationX, velocityX: 0 }]);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function selectTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function longPressElement(element) {
  fireEvent(element, 'longPress');
  await advanceTime(0);
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function returnToForeground() {
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

export async function resizeWindow(width, height) {
  await act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

export function getOpenDialogs(services) {
  return services.permissions.dialogStore.getState().dialogs;
}

export async function answerDialog(services, status) {
  getOpenDialogs(services)[0].submitAnswer(status);
  await advanceTime(0);
}

export function getHistoryRows() {
  return screen.queryAllByTestId('history-entry');
}

export async function clearHistory() {
  await pressButton('More options');
  await pressButton('Clear all');
  await advanceTime(1000);
  await pressButton('Clear all');
}
