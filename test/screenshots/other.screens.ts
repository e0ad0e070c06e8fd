import { askQuestion, openTab, pickBackupFile, pressButton } from '../browser/pageActions';
import backupV1 from '../fixtures/backup-v1.json';
import { captureState } from './captureState';

async function pressSetting(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

for (const model of ['available', 'notEligible', 'optInRequired', 'downloadable']) {
  captureState(`ask-empty-${model}`, { model }, (page) => openTab(page, 'Ask'));
}

for (const [state, scenario, question] of [
  ['answer', { entitlement: 'active' }, 'What if I put in 10k for 20 years instead?'],
  ['quick-answer', { model: 'notEligible', data: 'sample' }, 'How are my SIPs doing?'],
  ['thinking', { reply: 'neverResolves' }, 'When do I reach ₹1 Cr?'],
  ['failed', { reply: 'timeout' }, 'Any tips to stay calm?'],
]) {
  captureState(`ask-${state}`, scenario, async (page) => {
    await openTab(page, 'Ask');
    await askQuestion(page, question);
  });
}

captureState('sheet-model-opt-in', { model: 'optInRequired' }, async (page) => {
  await openTab(page, 'Ask');
  await pressButton(page, 'Use this phone’s AI model');
});

for (const [state, scenario, buttonName] of [
  ['offer', {}],
  ['price-loading', { price: 'neverResolves' }],
  ['price-unavailable', { price: 'offline' }],
  ['in-progress', { purchase: 'neverResolves' }, /^Get Pro for/],
  ['pending', { purchase: 'pending' }, /^Get Pro for/],
  ['cancelled', { purchase: 'cancelled' }, /^Get Pro for/],
  ['offline', { purchase: 'offline' }, /^Get Pro for/],
  ['nothing-to-restore', {}, 'Restore purchases'],
  ['success', {}, /^Get Pro for/],
]) {
  captureState(`paywall-${state}`, scenario, async (page) => {
    await pressSetting(page, /^Upgrade to Pro/);
    if (buttonName) await pressButton(page, buttonName);
  });
}

captureState('paywall-at-cap', { data: 'atCap' }, (page) => pressButton(page, 'Save'));
captureState('sheet-ad-reason', {}, (page) => pressButton(page, 'Why this ad?'));
captureState('consent', { tracking: 'dialog' }, (page) => page.getByRole('dialog').waitFor());
captureState('settings', { isFullLength: true }, (page) => openTab(page, 'Settings'));
captureState('sheet-privacy', {}, (page) => pressSetting(page, 'Privacy'));
captureState('sheet-delete-all', {}, (page) => pressSetting(page, 'Delete all data'));

for (const [state, scenario, content] of [
  ['restore', {}, JSON.stringify(backupV1)],
  ['restore-past-cap', { data: 'atCap' }, JSON.stringify(backupV1)],
  ['restore-invalid', {}, JSON.stringify(backupV1).slice(0, 300)],
]) {
  captureState(`sheet-${state}`, scenario, async (page) => {
    await openTab(page, 'Settings');
    await pickBackupFile(page, content);
  });
}

captureState('recovery', { database: 'unreadable' });
captureState('recovery-erase', { database: 'newerVersion' }, (page) =>
  pressButton(page, 'Erase and start afresh'),
);
