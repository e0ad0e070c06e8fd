import { expect } from '@playwright/test';
import {
  dragSlider,
  enterFieldValue,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from '../browser/pageActions';
import { captureState } from './captureState';

const FULL_LENGTH = { isFullLength: true };

function turnOnInflation(page) {
  return page.getByRole('switch').click();
}

async function openLargestPlan(page) {
  await openTab(page, 'Saved');
  await pressButton(page, /^Children/);
}

captureState('calculate', {});
captureState('calculate-full', FULL_LENGTH);
captureState('calculate-scrolled', {}, (page) =>
  page.getByRole('img', { name: /could grow to/ }).click(),
);
captureState('calculate-milestone', { entitlement: 'active' }, async (page) => {
  await selectOption(page, 'Step-Up');
  await dragSlider(page, 'Monthly amount', [0.1, 0.65]);
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
});
captureState('calculate-clamped', {}, async (page) => {
  await selectOption(page, 'Lump Sum');
  await turnOnInflation(page);
  await enterFieldValue(page, 'Lump sum', '20');
});
captureState('calculate-goal', FULL_LENGTH, async (page) => {
  await selectOption(page, 'Goal');
  await turnOnInflation(page);
  await enterFieldValue(page, 'Already saved', '5L');
});
captureState('calculate-goal-funded', {}, async (page) => {
  await selectOption(page, 'Goal');
  await enterFieldValue(page, 'Already saved', '40L');
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
});
captureState('calculate-largest', { ...FULL_LENGTH, data: 'edgeCases' }, async (page) => {
  await openLargestPlan(page);
  await enterFieldValue(page, 'Inflation (p.a.)', '5');
});
captureState('sheet-method', {}, (page) => pressButton(page, 'How this is calculated'));
captureState('sheet-tax', {}, (page) => pressButton(page, /^After tax/));
captureState('sheet-save', {}, (page) => pressButton(page, 'Save'));
captureState('sheet-save-failed', { database: 'writesFail' }, async (page) => {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save plan')).toBeInViewport({ ratio: 1 });
  await enterFieldValue(page, 'Plan name', 'House Fund');
  await pressButton(page, 'Save plan');
});
captureState('year-table', {}, async (page) => {
  await turnOnInflation(page);
  await pressButton(page, 'Year table');
});
captureState('year-table-40-years', {}, async (page) => {
  await enterFieldValue(page, 'Years', '40');
  await pressButton(page, 'Year table');
  await page.getByLabel(/^Year 40/).scrollIntoViewIfNeeded();
});
captureState('year-table-largest', { data: 'edgeCases' }, async (page) => {
  await openLargestPlan(page);
  await pressButton(page, 'Year table');
  await page.getByLabel(/^Year 40/).scrollIntoViewIfNeeded();
});
captureState('share', {}, async (page) => {
  await selectOption(page, 'Step-Up');
  await pressButton(page, 'Share');
});
captureState('share-goal', {}, async (page) => {
  await selectOption(page, 'Goal');
  await pressButton(page, 'Share');
});
captureState('share-largest-failed', { data: 'edgeCases', files: 'shareFails' }, async (page) => {
  await openLargestPlan(page);
  await pressButton(page, 'Share');
  await pressButton(page, 'Share card');
});
