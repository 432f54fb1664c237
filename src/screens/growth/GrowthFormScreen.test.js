import { fireEvent, screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { buildGrowthEntry } from '../../../test/builders/buildGrowthEntry';
import { renderGrowthLog } from '../../../test/drivers/growthDriver';
import {
  advanceTime,
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';
import { listGrowthEntries } from '../../database/growthEntryRepository';

const WEIGHT_LABEL = 'Weight (kg or g)';
const SAVE_LABEL = 'Save measurement';

async function openNewForm(options) {
  const app = await renderGrowthLog(options);
  await pressButton('Add measurement');
  return app;
}

async function editStoredEntry() {
  await pressButton('Options for 6 January');
  await pressButton('Edit');
}

describe('a new measurement', () => {
  let app;
  const listEntries = () => listGrowthEntries(app.database, 'nora');

  beforeEach(async () => {
    app = await openNewForm();
  });

  it('shows a weight in grams as kilograms before saving', async () => {
    await typeText(WEIGHT_LABEL, '3 485');

    expect(screen.getByText('= 3.485 kg')).toBeOnTheScreen();
  });

  it('stores kilograms, and null for each empty field', async () => {
    await typeText(WEIGHT_LABEL, '5350');
    await pressButton(SAVE_LABEL);

    expect(await listEntries()).toMatchObject([
      { date: '2027-01-08', weightKg: 5.35, lengthCm: null, headCm: null },
    ]);
  });

  it('takes the date of birth from a shortcut', async () => {
    await pressRadio('At birth');

    expect(screen.getByRole('button', { name: 'Date: 30 October 2026' })).toBeOnTheScreen();
  });

  it('requires one measurement', async () => {
    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter at least one/);
  });

  it('clears that error when another field is filled in', async () => {
    await pressButton(SAVE_LABEL);
    await typeText('Length (cm)', '58');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    [WEIGHT_LABEL, '3.2.1', 'Enter one number in kg or grams, such as 3.5 or 3485.'],
    ['Length (cm)', '131', 'Enter a length or height from 30 to 130 cm.'],
    ['Head circumference (cm)', '24', 'Enter a head circumference from 25 to 60 cm.'],
  ])('explains why %s cannot be %s', async (label, text, expectedMessage) => {
    await typeText(label, text);
    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['2026-10-29', 'Choose a date on or after the date of birth.'],
    ['2027-01-09', 'Choose today or an earlier date.'],
  ])('refuses the date %s', async (date, expectedMessage) => {
    await typeText(WEIGHT_LABEL, '4');
    await pickDate('Date', date);
    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('asks to check an outlier after a pause in typing', async () => {
    await typeText(WEIGHT_LABEL, '535');
    await advanceTime(1000);

    expect(screen.getByText(/^Check the measurement.*0\.535 kg/)).toBeOnTheScreen();
  });

  it('does not flag a number that is still being typed', async () => {
    await typeText(WEIGHT_LABEL, '535');

    expect(screen.queryByText(/^Check the measurement/)).toBeNull();
  });

  it('asks to check an outlier as soon as the field loses focus', async () => {
    await typeText(WEIGHT_LABEL, '535');
    fireEvent(screen.getByLabelText(WEIGHT_LABEL), 'blur');

    expect(screen.getByText(/^Check the measurement/)).toBeOnTheScreen();
  });

  it('saves an outlier', async () => {
    await typeText(WEIGHT_LABEL, '35');
    await pressButton(SAVE_LABEL);

    expect(await listEntries()).toMatchObject([{ weightKg: 35 }]);
  });

  it('writes one row for three fast taps', async () => {
    await typeText(WEIGHT_LABEL, '5,35');
    await pressButton(SAVE_LABEL, { tapCount: 3 });

    expect(await listEntries()).toHaveLength(1);
  });

  it('asks before discarding typed input', async () => {
    await typeText(WEIGHT_LABEL, '5,35');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe('after a failed write', () => {
    let restoreWrites;

    beforeEach(async () => {
      await typeText(WEIGHT_LABEL, '5 350');
      restoreWrites = app.failDatabaseWrites();
      await pressButton(SAVE_LABEL);
    });

    it('shows a retry message', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/^This could not be saved/);
    });

    it('saves the kept input on retry', async () => {
      restoreWrites();
      await pressButton(SAVE_LABEL);

      expect(await listEntries()).toMatchObject([{ weightKg: 5.35 }]);
    });
  });
});

it('keeps the shown date when midnight passes', async () => {
  const app = await openNewForm({ now: '2027-01-08T23:59' });
  await typeText(WEIGHT_LABEL, '5,35');
  await advanceTime(120_000);
  await pressButton(SAVE_LABEL);

  expect(await listGrowthEntries(app.database, 'nora')).toMatchObject([{ date: '2027-01-08' }]);
});

it('saves on the birth date when travel puts it ahead of today', async () => {
  const app = await openNewForm({ children: [buildChild({ birthDate: '2027-01-09' })] });
  await typeText(WEIGHT_LABEL, '3,2');
  await pressButton(SAVE_LABEL);

  expect(await listGrowthEntries(app.database, 'nora')).toMatchObject([{ date: '2027-01-09' }]);
});

it('asks for standing height from age two', async () => {
  await openNewForm({ children: [buildSibling()] });

  expect(screen.getByLabelText('Height (cm)')).toBeOnTheScreen();
});

describe('editing', () => {
  const entries = [buildGrowthEntry({ weightKg: 5.35, lengthCm: 58 })];

  it('clears a value in the same row', async () => {
    const app = await renderGrowthLog({ entries });
    await editStoredEntry();
    await typeText('Length (cm)', '');
    await pressButton(SAVE_LABEL);

    expect(await listGrowthEntries(app.database, 'nora')).toMatchObject([
      { id: 'growth-1', weightKg: 5.35, lengthCm: null },
    ]);
  });

  it('reopens with the value that was just saved', async () => {
    await renderGrowthLog({ entries });
    await editStoredEntry();
    await typeText(WEIGHT_LABEL, '5400');
    await pressButton(SAVE_LABEL);
    await editStoredEntry();

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('5.4');
  });

  it('accepts the stored date after the clock is set back', async () => {
    await renderGrowthLog({ entries, now: '2027-01-04T12:00' });
    await editStoredEntry();
    await pressButton(SAVE_LABEL);

    expect(screen.getByText('Measurement saved')).toBeOnTheScreen();
  });

  it('shows a decimal comma in Bokmål', async () => {
    await renderGrowthLog({ entries, settings: { locale: 'nb' } });
    await pressButton('Valg for 6. januar');
    await pressButton('Rediger');

    expect(screen.getByLabelText('Vekt (kg eller g)')).toHaveDisplayValue('5,35');
  });
});

it('asks to check an outlier that is saved before its notice shows', async () => {
  await openNewForm();
  await typeText(WEIGHT_LABEL, '535');

  await pressButton(SAVE_LABEL);

  expect(screen.getByText(/^Saved\. Check the measurement/)).toBeOnTheScreen();
});
