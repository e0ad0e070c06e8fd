import {
  enterFieldValue,
  getButton,
  openTab,
  pressButton,
  selectPlansToCompare,
  swipeLeft,
} from '../browser/pageActions';
import { captureState } from './captureState';

const SAMPLE = { data: 'sample' };
const PRO_SAMPLE = { data: 'sample', entitlement: 'active' };
const EDGE_CASES = { data: 'edgeCases', entitlement: 'active', isFullLength: true };

captureState('saved-empty', {}, (page) => openTab(page, 'Saved'));
captureState('saved-at-cap', { data: 'atCap' }, (page) => openTab(page, 'Saved'));
captureState('saved-longest', EDGE_CASES, (page) => openTab(page, 'Saved'));
captureState('saved-deleting', PRO_SAMPLE, async (page) => {
  await openTab(page, 'Saved');
  await pressButton(page, 'Options for College');
  await pressButton(page, 'Delete');
  await swipeLeft(getButton(page, /^Retire early/));
});
captureState('saved-selecting', PRO_SAMPLE, (page) => selectPlansToCompare(page, 2));
captureState('sheet-plan-options', SAMPLE, async (page) => {
  await openTab(page, 'Saved');
  await pressButton(page, 'Options for College');
});

for (const [name, scenario] of [
  ['compare', { ...PRO_SAMPLE, isFullLength: true }],
  ['compare-longest', EDGE_CASES],
]) {
  captureState(name, scenario, async (page) => {
    await selectPlansToCompare(page, 3);
    await pressButton(page, 'Compare 3 plans');
  });
}

/** Opens My SIPs in a window tall enough for the virtualized list to render the row `name`. */
async function revealSip(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 2_000 });
  await openTab(page, 'My SIPs');
  await getButton(page, new RegExp(`^${name}`)).waitFor();
  return () => page.setViewportSize(viewport);
}

async function openSip(page, name) {
  const restoreViewport = await revealSip(page, name);
  await pressButton(page, new RegExp(`^${name}`));
  await restoreViewport();
}

async function openSipForm(page) {
  await openTab(page, 'My SIPs');
  await pressButton(page, 'Add a SIP');
}

captureState('sips-empty', {}, (page) => openTab(page, 'My SIPs'));
captureState('sips', SAMPLE, (page) => openTab(page, 'My SIPs'));
captureState('sips-edge-cases', EDGE_CASES, (page) => revealSip(page, 'Past horizon'));
captureState('sip-detail', { ...SAMPLE, isFullLength: true }, (page) =>
  openSip(page, 'Index fund'),
);

for (const [state, sipName] of Object.entries({
  longest: 'Children',
  future: 'Future start',
  stale: 'Stale value',
  loss: 'Loss',
  stopped: 'Stopped',
  'past-horizon': 'Past horizon',
})) {
  captureState(`sip-detail-${state}`, EDGE_CASES, (page) => openSip(page, sipName));
}

captureState('sheet-update-value', SAMPLE, async (page) => {
  await openSip(page, 'Index fund');
  await pressButton(page, 'Update value');
});
captureState('sheet-stop-sip', SAMPLE, async (page) => {
  await openSip(page, 'Index fund');
  await pressButton(page, 'Mark as stopped');
});
captureState('sip-form', { ...SAMPLE, isFullLength: true }, async (page) => {
  await openSip(page, 'Index fund');
  await pressButton(page, 'Edit SIP');
});
captureState('sip-form-errors', { isFullLength: true }, async (page) => {
  await openSipForm(page);
  await enterFieldValue(page, 'Horizon', '60');
  await enterFieldValue(page, 'Current value (optional)', '5000');
  await pressButton(page, 'Save SIP');
});
captureState('sheet-discard', {}, async (page) => {
  await openSipForm(page);
  await enterFieldValue(page, 'Name', 'Retirement');
  await pressButton(page, 'Back');
});
