import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AppState} from 'react-native';
import {App} from '../src/App';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './testDevice';

/** Each round lets one query or effect lead to the next. */
const SETTLE_ROUND_COUNT = 5;
const SETTLE_ROUND_MS = 100;

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending queries and transitions finish, which takes 500 ms of clock time. */
export async function waitUntilSettled() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(SETTLE_ROUND_MS);
  }
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach(listener => listener(state)));
  await waitUntilSettled();
}

/** Starts the whole app on device. onCommit is called for each React commit. */
export async function launchApp(device: TestDevice) {
  const onCommit = jest.fn();
  render(
    <Profiler id="App" onRender={onCommit}>
      <App services={device.services} />
    </Profiler>,
  );
  await waitUntilSettled();
  return {...device, onCommit};
}

export async function renderApp(options?: TestDeviceOptions) {
  return launchApp(await createTestDevice(options));
}
