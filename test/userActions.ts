import {fireEvent, screen} from '@testing-library/react-native';
import {launchApp, setAppState, waitUntilSettled} from './renderApp';
import type {TestDevice} from './testDevice';

type Name = string | RegExp;

async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'tab',
  name: Name,
) {
  fireEvent.press(screen.getByRole(role, {name}));
  await waitUntilSettled();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const selectOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const openTab = (name: Name) => pressControl('tab', name);

export async function setSwitch(name: Name, value: boolean) {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', value);
  await waitUntilSettled();
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

/** Opens the date or time picker behind buttonName and confirms value. */
export async function pickValue(buttonName: Name, value: string) {
  await pressButton(buttonName);
  await fillField('Picker value', value);
  await pressButton('Done');
}

/** Presses keypad keys. A "." is the decimal separator key. */
export async function typeAmount(keys: string) {
  for (const key of keys) {
    await pressButton(key === '.' ? 'Decimal separator' : key);
  }
}

export async function addExpense(categoryName: string, keys: string) {
  await pressButton('Add entry');
  await pressButton(categoryName);
  await typeAmount(keys);
  await pressButton('Save');
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}

export async function performAccessibilityAction(
  buttonName: Name,
  actionName: string,
) {
  fireEvent(
    screen.getByRole('button', {name: buttonName}),
    'accessibilityAction',
    {nativeEvent: {actionName}},
  );
  await waitUntilSettled();
}

export async function returnFromBackground() {
  await setAppState('inactive');
  await setAppState('background');
  await setAppState('active');
}
