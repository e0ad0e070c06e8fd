import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSavedPlans, createTrackedSips } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  dragSlider,
  getField,
  moveSlider,
  openTab,
  pressButton,
  queryButton,
  typeInField,
} from '../support/userActions';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}

it.each(['Calculate', 'My SIPs', 'Saved', 'Ask', 'Settings'])(
  'gives every control on %s a role and a label',
  async (tab) => {
    await renderApp({ savedPlans: createSavedPlans(2), trackedSips: createTrackedSips(2) });
    await openTab(tab);

    const controls = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && props.onClick,
    );

    expect(controls.length).toBeGreaterThan(5);
    expect(controls.filter(({ props }) => !props.role || !props.accessibilityLabel)).toHaveLength(
      0,
    );
  },
);

it('announces only the settled result of a drag', async () => {
  await renderApp();
  moveSlider('Years', 7);
  await advanceTime(100);

  await dragSlider('Years', 8);

  expect(listAnnouncements()).toEqual(['Value in 9 years: ₹9.7 lakh']);
});

it('announces a clamp note once', async () => {
  await renderApp();

  typeInField('Years', '60', '400');

  expect(listAnnouncements()).toEqual(['The maximum is 40 years.']);
});

it('gives the number pad a Done key', async () => {
  await renderApp();

  expect(getField('Years')).toHaveProp('returnKeyType', 'done');
});

describe('a sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderApp();

    await pressButton('Save');

    expect(queryButton('Year table')).toBeNull();
  });

  it('returns the focus to the control that opened it', async () => {
    await renderApp();
    await pressButton('Save');

    await pressButton('Close');

    const [focusedControl] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(focusedControl.props.accessibilityLabel).toBe('Save');
  });
});
