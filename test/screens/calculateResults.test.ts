import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import {
  doubleTapButton,
  enterFieldValue,
  getButton,
  getField,
  getHeadline,
  pressButton,
  queryButton,
  queryDecoration,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

let app;

beforeEach(async () => {
  app = await renderApp();
});

it('keeps the result in view once the summary has scrolled away', () => {
  fireEvent.scroll(getHeadline(), { nativeEvent: { contentOffset: { y: 400 } } });

  expect(queryDecoration('headline-largeAmount')).toHaveTextContent(/₹11.6 L$/);
});

it.each([
  '52% invested and 48% gains: 1.9× your money.',
  '₹6.0 lakh invested could grow to ₹11.6 lakh over 10 years.',
])('summarizes a chart as "%s"', (name) => {
  expect(screen.getByRole('image', { name })).toBeVisible();
});

it('explains the rate convention', async () => {
  await pressButton('How this is calculated');

  expect(screen.getByText(/they show ₹11,20,179/)).toBeOnTheScreen();
});

describe('Goal mode', () => {
  beforeEach(() => selectOption('Goal'));

  it.each([
    ['Target', '10000', '₹100', 'Most SIPs start at ₹500'],
    ['Target', '100 cr', '₹43,04,100', 'Above the ₹10 L SIP limit'],
    ['Already saved', '40L', '₹0', 'Your savings alone reach it'],
  ])('%s of %s needs %s, with a note', async (label, text, expectedAmount, expectedNote) => {
    await enterFieldValue(label, text);

    expect(getHeadline()).toHaveTextContent(`Invest each month${expectedAmount}`);
    expect(screen.getByText(expectedNote)).toBeVisible();
  });

  it.each(['₹7,800', '₹12.4 L', '₹50.3 L, or ₹15,700 a month'])(
    'shows %s for ₹25 L in 12 years with inflation on',
    async (expectedText) => {
      await enterFieldValue('Target', '25L');
      await enterFieldValue('Years', '12');

      await toggleSwitch("Show in today's ₹");

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});

describe('planning cards', () => {
  it('applies a what-if', async () => {
    await pressButton(/^Step up 10% a year/);

    expect(screen.getByTestId('headline-detail')).toHaveTextContent('₹16,87,163');
  });

  it('undoes a what-if', async () => {
    await pressButton(/^Stay 5 more years/);

    await pressButton('Undo');

    expect(getField('Years')).toHaveDisplayValue('10');
  });

  it('applies a what-if once on a double tap', async () => {
    await doubleTapButton(/^Stay 5 more years/);

    expect(getField('Years')).toHaveDisplayValue('15');
  });

  it('stops offering Undo at the next edit', async () => {
    await pressButton(/^Stay 5 more years/);

    await enterFieldValue('Monthly amount', '9000');

    expect(queryButton('Undo')).toBeNull();
  });

  it('follows a committed edit', async () => {
    await enterFieldValue('Years', '11');

    expect(getButton(/^Start a year late: ₹11.6 lakh/)).toBeVisible();
  });

  it.each(['At 10%: ₹10,32,760', 'At 14%: ₹13,10,457'])('shows the range "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeVisible();
  });

  it('shows the working of the tax estimate', async () => {
    await pressButton(/^After tax/);

    expect(screen.getByLabelText('You keep: ₹11,04,609')).toBeOnTheScreen();
  });
});

describe('the year table', () => {
  it('marks the year of a milestone', async () => {
    await pressButton('Year table');

    expect(
      screen.getByLabelText(
        'Year 10: Invested ₹6,00,000, Interest ₹5,61,695, Value ₹11,61,695, Crosses ₹10 lakh',
      ),
    ).toBeVisible();
  });

  it.each([
    [false, 'Year,Invested (INR),Interest (INR),Value (INR)\r\n1,60000,4047,64047\r\n'],
    [
      true,
      "Year,Invested (INR),Interest (INR),Value (INR),Value in today's money (INR)\r\n1,60000,4047,64047,60421\r\n",
    ],
  ])('exports plain numbers with inflationOn %s', async (inflationOn, text) => {
    await enterFieldValue('Years', '1');
    if (inflationOn) await toggleSwitch("Show in today's ₹");
    await pressButton('Year table');

    await pressButton('Export as CSV');

    expect(app.files.shareText).toHaveBeenCalledWith({
      fileName: 'Boond-year-table.csv',
      mimeType: 'text/csv',
      text,
    });
  });

  it('says so when the export fails', async () => {
    app.scenario.files = 'shareFails';
    await pressButton('Year table');

    await pressButton('Export as CSV');

    expect(screen.getByText(/Couldn’t export the table/)).toBeOnTheScreen();
  });
});
