import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DURATIONS_MS } from '../../src/theme/metrics';
import { advanceTime } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** A slider shares its label with its field. */
export function getField(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export function getHeadline() {
  return screen.getByTestId('headline-display');
}

/** Decoration is hidden from screen readers, so it has a test id in place of a label. */
export function queryDecoration(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

export function queryBanner() {
  return queryButton(/^Ad: /);
}

/** Also waits for the write and the sheet transition that the press may start. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await advanceTime(DURATIONS_MS.sheet);
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

/** Both taps land before React renders the first. */
export async function doubleTapButton(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(DURATIONS_MS.sheet);
}

export function openTab(name) {
  return pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

/** Focuses the field and gives it each text in turn, without leaving it. */
export function typeInField(label, ...texts) {
  fireEvent(getField(label), 'focus', { nativeEvent: {} });
  for (const text of texts) fireEvent.changeText(getField(label), text);
}

export async function enterFieldValue(label, ...texts) {
  typeInField(label, ...texts);
  fireEvent(getField(label), 'blur', { nativeEvent: {} });
  await advanceTime(0);
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(screen.getByLabelText('Date picker'), 'change', { target: { value: date } });
}

/** Holds the slider and moves it through `stepIndexes`, all at the same instant. */
export function moveSlider(label, ...stepIndexes) {
  const slider = queryDecoration(`${label} slider`);
  fireEvent(slider, 'slidingStart');
  for (const index of stepIndexes) fireEvent(slider, 'valueChange', index);
}

export async function dragSlider(label, ...stepIndexes) {
  moveSlider(label, ...stepIndexes);
  fireEvent(queryDecoration(`${label} slider`), 'slidingComplete', stepIndexes.at(-1));
  await advanceTime(0);
}

export async function savePlan(name) {
  await pressButton('Save');
  typeInField('Plan name', name);
  await pressButton('Save plan');
}

export async function askQuestion(question) {
  typeInField('Your question', question);
  await pressButton('Send');
}

export async function buyPro() {
  await pressButton('Get Pro for ₹299.00');
  await pressButton('Continue');
}
