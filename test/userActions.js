/** Each action finds its control by role and label, and resolves when the app is idle again. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const IDLE_STEP_COUNT = 6;
const IDLE_STEP_MS = 50;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Takes several steps, because a query can start only after the previous result has rendered. */
export async function waitForIdle() {
  for (let stepIndex = 0; stepIndex < IDLE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(IDLE_STEP_MS);
  }
}

export async function pressControl(role, name, { tapCount = 1 } = {}) {
  const control = screen.getByRole(role, { name });
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    fireEvent.press(control);
  }
  await waitForIdle();
}

export function pressButton(name, options) {
  return pressControl('button', name, options);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function pressRadio(name) {
  return pressControl('radio', name);
}

export function pressCheckbox(name, options) {
  return pressControl('checkbox', name, options);
}

export function pressSwitch(name) {
  return pressControl('switch', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

/** Selects the local date-time string `dateTime` in the open native picker. */
export async function confirmPicker(dateTime) {
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, new Date(dateTime));
  await (Platform.OS === 'ios' ? pressButton(/^(Done|Ferdig)$/) : waitForIdle());
}

/** `date` is YYYY-MM-DD. */
export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await confirmPicker(`${date}T12:00`);
}

/** `time` is HH:mm. */
export async function pickTime(label, time) {
  await pressButton(new RegExp(`^${label}:`));
  await confirmPicker(`2027-01-08T${time}`);
}

export async function switchChild(name) {
  await pressButton(/^Switch child/);
  await pressRadio(new RegExp(`^${name},`));
}

/** `app` is the result of `renderApp`. */
export async function tapReminder(app, reminderId) {
  act(() => app.services.reminderScheduler.simulateTap(reminderId));
  await waitForIdle();
}
