import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchApp, performAccessibilityAction, touchKeys } from './support/app';

/** `fireGestureHandler` always completes a gesture, so these tests send single state changes. */
async function changeGestureState(testId, oldState, state) {
  const { handlerTag } = getByGestureTestId(testId);
  await act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
  await advanceTime(0);
}

async function touchDown(testId) {
  await changeGestureState(testId, State.UNDETERMINED, State.BEGAN);
}

async function touchUp(testId) {
  await changeGestureState(testId, State.BEGAN, State.ACTIVE);
  await changeGestureState(testId, State.ACTIVE, State.END);
}

/** A host element gets a new props object each time that its component renders. */
async function listRerenderedKeys(action) {
  const getKeyProps = () => screen.getAllByTestId(/^key-/).map((key) => key.props);
  const propsBefore = getKeyProps();
  await action();
  return getKeyProps()
    .filter((props) => !propsBefore.includes(props))
    .map(({ testID }) => testID);
}

describe('touch', () => {
  it('enters a key on touch down, before the finger lifts', async () => {
    await launchApp();
    await touchDown('key-7');

    expect(screen.getByTestId('expression')).toHaveTextContent('7');
  });

  it('enters each of two overlapping presses once', async () => {
    await launchApp();
    await touchDown('key-4');
    await touchDown('key-2');
    await touchUp('key-4');
    await touchUp('key-2');

    expect(screen.getByTestId('expression')).toHaveTextContent('42');
  });

  it('enters one key when a screen reader sends both kinds of activation', async () => {
    await launchApp();
    const key = screen.getByRole('button', { name: '7' });
    fireEvent(key, 'accessibilityTap');
    await performAccessibilityAction(key, 'activate');

    expect(screen.getByTestId('expression')).toHaveTextContent('7');
  });
});

describe('rendering', () => {
  it.each(['40*1.75', '520/38=*2=', '5/0=<C'])('re-renders no key for %s', async (keys) => {
    await launchApp();

    expect(await listRerenderedKeys(() => touchKeys(keys))).toEqual([]);
  });

  it('re-renders only the parenthesis key when its count changes', async () => {
    await launchApp();

    expect(await listRerenderedKeys(() => touchKeys('('))).toEqual(['key-parenthesis']);
  });
});
