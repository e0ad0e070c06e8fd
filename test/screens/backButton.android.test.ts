import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { createSavedPlans } from '../support/factories';
import { advanceTime, emitMockedEvent, renderApp } from '../support/renderApp';
import { getButton, getField, openTab, pressButton, typeInField } from '../support/userActions';

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(Keyboard, 'addListener');
  await renderApp({ savedPlans: createSavedPlans(2), settings: { isPro: true } });
});

it('closes a sheet', async () => {
  await pressButton('Save');

  emitMockedEvent(BackHandler.addEventListener, 'hardwareBackPress');
  await advanceTime(300);

  expect(getButton('Year table')).toBeVisible();
});

it('leaves the plan selection', async () => {
  await openTab('Saved');
  await pressButton('Compare');

  emitMockedEvent(BackHandler.addEventListener, 'hardwareBackPress');

  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('commits the focused field when it hides the keyboard', () => {
  typeInField('Monthly amount', '20');

  emitMockedEvent(Keyboard.addListener, 'keyboardDidHide');

  expect(getField('Monthly amount')).toHaveDisplayValue('₹500');
});
