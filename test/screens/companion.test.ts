import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSavedPlan } from '../support/factories';
import { advanceTime, emitMockedEvent, relaunchApp, renderApp } from '../support/renderApp';
import {
  enterFieldValue,
  moveSlider,
  openTab,
  pressButton,
  queryDecoration,
  selectOption,
} from '../support/userActions';

const CRORE_MESSAGE = 'Crorepati! This plan crosses ₹1 Cr.';

function crossOneCrore() {
  return enterFieldValue('Monthly amount', '45000');
}

describe('the companion', () => {
  it.each([
    ['excited', 19],
    ['thinking', 4],
  ])('turns %s when the years slider moves to step %d', async (mood, stepIndex) => {
    await renderApp();

    moveSlider('Years', stepIndex);

    expect(queryDecoration(`companion-${mood}`)).toBeOnTheScreen();
  });

  it('goes back to idle after a drag', async () => {
    await renderApp();
    moveSlider('Years', 4);

    await advanceTime(1_000);

    expect(queryDecoration('companion-idle')).toBeOnTheScreen();
  });

  it('gives the next insight when pressed', async () => {
    await renderApp();

    await pressButton('Boond, show another insight');

    expect(screen.getByText('₹13.4 L more and this plan reaches ₹25 L.')).toBeVisible();
  });
});

describe('milestones', () => {
  it('does not celebrate before the slider is released', async () => {
    await renderApp();

    moveSlider('Years', 39);
    await advanceTime(100);

    expect(queryDecoration('confetti')).toBeNull();
  });

  it('does not celebrate a mode switch', async () => {
    await renderApp();

    await selectOption('Goal');

    expect(queryDecoration('confetti')).toBeNull();
  });

  it('does not celebrate opening a plan', async () => {
    await renderApp({ savedPlans: [createSavedPlan({ amount: 45_000 })] });
    await openTab('Saved');

    await pressButton(/^House Fund/);

    expect(queryDecoration('confetti')).toBeNull();
  });

  it('treats the lower milestones as seen', async () => {
    await renderApp();
    await crossOneCrore();
    await advanceTime(3_000);

    await enterFieldValue('Monthly amount', '500');
    await enterFieldValue('Monthly amount', '5000');

    expect(queryDecoration('confetti')).toBeNull();
  });

  it('celebrates again after a cold start', async () => {
    const app = await renderApp();
    await crossOneCrore();
    await relaunchApp(app);

    await crossOneCrore();

    expect(queryDecoration('confetti')).toBeOnTheScreen();
  });

  it('only highlights when celebrations are off', async () => {
    await renderApp({ settings: { celebrationsOn: false } });

    await crossOneCrore();

    expect(screen.getByText(CRORE_MESSAGE)).toBeVisible();
    expect(queryDecoration('confetti')).toBeNull();
  });

  it('only highlights once reduced motion is turned on', async () => {
    await renderApp();
    emitMockedEvent(AccessibilityInfo.addEventListener, 'reduceMotionChanged', true);

    await crossOneCrore();

    expect(screen.getByText(CRORE_MESSAGE)).toBeVisible();
    expect(queryDecoration('confetti')).toBeNull();
  });

  it('still calculates when a milestone cannot be stored', async () => {
    await renderApp({ scenario: { database: 'writesFail' } });

    await crossOneCrore();

    expect(screen.getByTestId('headline-detail')).toHaveTextContent('₹1,04,55,258');
  });
});
