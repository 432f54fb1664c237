import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderLogApp } from '../../../test/drivers/logDriver';
import {
  pickDate,
  pickTime,
  pressButton,
  pressRadio,
  pressTab,
  typeText,
} from '../../../test/userActions';

const BOTTLE = { start: '2027-01-08T09:00', amountMl: 135 };
const RUNNING_FEED = { kind: 'breast_l', start: '2027-01-08T11:46', isRunning: true };

async function openForm(buttonName, options) {
  const app = await renderLogApp({ segment: 'Food', ...options });
  await pressButton(buttonName);
  return app;
}

describe('a new feed', () => {
  it('takes a side and a typed duration', async () => {
    const { listFeeds } = await openForm('Add a feed');

    await pressRadio('Both');
    await typeText('Duration (optional)', '25');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ kind: 'breast_both', durationMin: 25 }]);
  });

  it('steps from the last amount by 5 ml', async () => {
    await openForm('Add a feed', { feeds: [BOTTLE] });

    await pressButton('5 ml more');

    expect(screen.getByLabelText('Amount (optional)')).toHaveDisplayValue('140');
  });

  it('takes solids with a note', async () => {
    const { listFeeds } = await openForm('Add a feed');

    await pressTab('Solids');
    await typeText('Note (optional)', " Grøt & 'bær' ");
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ kind: 'solids', note: "Grøt & 'bær'" }]);
  });

  it('explains an invalid amount at its field', async () => {
    await openForm('Add a feed', { feeds: [BOTTLE] });

    await typeText('Amount (optional)', '1,000');
    await pressButton('Save feed');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter whole millilitres from 1 to 1000/);
  });

  it('reads 23:50 as yesterday just after midnight', async () => {
    const { listFeeds } = await openForm('Add a feed', { now: '2027-01-08T00:10' });

    await pickTime('Started, time', '23:50');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-07T23:50' }]);
  });

  it('keeps a picked date when the time changes', async () => {
    const { listFeeds } = await openForm('Add a feed');

    await pickDate('Started, date', '2027-01-05');
    await pickTime('Started, time', '08:00');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-05T08:00' }]);
  });

  it('refuses a start a few minutes ahead', async () => {
    await openForm('Add a feed');

    await pickTime('Started, time', '12:10');
    await pressButton('Save feed');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that has already passed.');
  });

  it('is written once on three fast taps', async () => {
    const { listFeeds } = await openForm('Add a feed');

    await pressButton('Save feed', { tapCount: 3 });

    expect(await listFeeds()).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const { failDatabaseWrites } = await openForm('Add a feed');
    failDatabaseWrites();

    await pressButton('Save feed');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This could not be saved/);
  });

  it('keeps its input for a retry after a failed write', async () => {
    const { failDatabaseWrites, listFeeds } = await openForm('Add a feed');
    await typeText('Duration (optional)', '25');
    const restoreWrites = failDatabaseWrites();
    await pressButton('Save feed');
    restoreWrites();

    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ durationMin: 25 }]);
  });
});

describe('a stored feed', () => {
  it('drops its amount when it becomes a breastfeed', async () => {
    const { listFeeds } = await openForm(/^09:00 · Bottle/, { feeds: [BOTTLE] });

    await pressTab('Breast');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ kind: 'breast_l', amountMl: null }]);
  });

  it('can move to a sibling', async () => {
    const children = [buildChild(), buildSibling()];
    const { listFeeds } = await openForm(/^09:00 · Bottle/, { children, feeds: [BOTTLE] });

    await pressButton('Child: Nora');
    await pressRadio('Emil');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ ...BOTTLE, childId: 'emil' }]);
  });

  it('opens on retry after a failed read', async () => {
    const { failDatabaseReads } = await renderLogApp({ segment: 'Food', feeds: [BOTTLE] });
    const restoreReads = failDatabaseReads();
    await pressButton(/^09:00 · Bottle/);
    restoreReads();

    await pressButton('Try again');

    expect(screen.getByLabelText('Amount (optional)')).toHaveDisplayValue('135');
  });
});

describe('a running feed', () => {
  it('keeps running when its start is corrected', async () => {
    const { listFeeds } = await openForm(/^Change the start time/, { feeds: [RUNNING_FEED] });

    await pickTime('Started, time', '11:40');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([
      { start: '2027-01-08T11:40', durationMin: null, isRunning: 1 },
    ]);
  });

  it('takes its elapsed minutes when it is marked as finished', async () => {
    const { listFeeds } = await openForm(/^Change the start time/, { feeds: [RUNNING_FEED] });

    await pressRadio('Finished');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ durationMin: 14, isRunning: 0 }]);
  });

  it('counts its elapsed minutes from a corrected start', async () => {
    await openForm(/^Change the start time/, { feeds: [RUNNING_FEED] });

    await pickTime('Started, time', '11:40');
    await pressRadio('Finished');

    expect(screen.getByLabelText('Duration (optional)')).toHaveDisplayValue('20');
  });
});

describe('the start of a new breastfeed', () => {
  it('moves back so that the feed ends now', async () => {
    const { listFeeds } = await renderLogApp({ segment: 'Food', now: '2027-01-08T00:10' });
    await pressButton('Add a feed');

    await pressButton('30 min');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-07T23:40', durationMin: 30 }]);
  });

  it('stays when the form was open during the feed', async () => {
    const { listFeeds, resumeApp } = await renderLogApp({ segment: 'Food' });
    await pressButton('Add a feed');
    await resumeApp('2027-01-08T12:31');

    await pressButton('30 min');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-08T12:00', durationMin: 30 }]);
  });

  it('does not follow the duration once it has been set', async () => {
    const { listFeeds } = await renderLogApp({ segment: 'Food' });
    await pressButton('Add a feed');
    await pressButton('30 min ago');

    await pressButton('10 min');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-08T11:30', durationMin: 10 }]);
  });
});

describe('correcting the start after "Finished"', () => {
  async function finishTimerInForm() {
    const feeds = [{ kind: 'breast_l', start: '2027-01-08T11:56', isRunning: true }];
    const app = await renderLogApp({ segment: 'Food', feeds });
    await pressButton(/^Change the start time/);
    await pressRadio('Finished');
    return app;
  }

  it('updates the measured duration', async () => {
    const { listFeeds } = await finishTimerInForm();

    await pressButton('30 min ago');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-08T11:30', durationMin: 30 }]);
  });

  it('keeps a duration that the user chose', async () => {
    const { listFeeds } = await finishTimerInForm();
    await pressButton('10 min');

    await pressButton('30 min ago');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ start: '2027-01-08T11:30', durationMin: 10 }]);
  });
});
