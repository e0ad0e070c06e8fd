import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  doubleTapButton,
  enterFieldValue,
  pressButton,
  queryBanner,
  selectOption,
} from '../support/userActions';

async function renderShare(options?) {
  const app = await renderApp(options);
  await pressButton('Share');
  fireEvent(screen.getByTestId('share-card'), 'layout');
  return app;
}

it('shows the plan, the app name and the estimates note', async () => {
  await renderShare();

  expect(screen.getByTestId('share-card')).toHaveTextContent(
    /My SIP could reach₹11.6 Lfrom ₹5,000 a month10 years12% assumedBoond.*not financial advice/,
  );
});

it('leads a goal with its monthly amount', async () => {
  await renderApp();
  await selectOption('Goal');
  await enterFieldValue('Years', '20');
  await enterFieldValue('Already saved', '5L');

  await pressButton('Share');

  expect(screen.getByTestId('share-card')).toHaveTextContent(
    /^My ₹1 Cr goal takes₹5,200.*₹5 L saved/,
  );
});

it('has no banner', async () => {
  await renderShare();

  expect(queryBanner()).toBeNull();
});

it('captures at 1080 × 1350', async () => {
  const { files } = await renderShare();

  await pressButton('Share card');

  expect(files.captureImage.mock.lastCall[1]).toEqual({ width: 1080, height: 1350 });
});

it('opens one share sheet on a double tap', async () => {
  const { files } = await renderShare();

  await doubleTapButton('Share card');

  expect(files.shareImage.mock.calls).toEqual([['file:///card.png', 'Boond-plan.png']]);
});

it('opens no share sheet if the user leaves during the capture', async () => {
  const { files } = await renderShare();
  const capture = createDeferred();
  files.captureImage.mockReturnValue(capture.promise);
  await pressButton('Share card');
  await pressButton('Back');

  capture.resolve('file:///card.png');
  await advanceTime(0);

  expect(files.shareImage).not.toHaveBeenCalled();
});

it.each(['captureFails', 'shareFails'])('shows an error when %s', async (files) => {
  await renderShare({ scenario: { files } });

  await pressButton('Share card');

  expect(screen.getByText(/Couldn’t share the card/)).toBeOnTheScreen();
});
