import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pressButton, pressCheckbox, pressTab } from '../../../test/userActions';

const queryVisitRow = () => screen.queryByRole('button', { name: /^3-month visit/ });

it('opens a visit that is 7 days ahead from the Timeline', async () => {
  await renderHealthTab({ now: '2027-01-22T12:00' });
  await pressTab('Timeline');

  await pressButton('3-month visit, Around 29 January');

  expect(screen.getByRole('heading', { name: '3-month visit' })).toBeOnTheScreen();
});

it('is absent 8 days before the visit', async () => {
  await renderHealthTab({ now: '2027-01-21T12:00' });

  await pressTab('Timeline');

  expect(queryVisitRow()).toBeNull();
});

it('disappears when the check-up is ticked', async () => {
  await renderHealthTab({ now: '2027-01-29T12:00' });

  await pressCheckbox('3-month visit');
  await pressTab('Timeline');

  expect(queryVisitRow()).toBeNull();
});

it('shows the appointment of an outstanding dose', async () => {
  await renderHealthTab({
    records: {
      'visit-6-weeks': { doneDate: '2026-12-11' },
      'rotavirus-1': { appointmentAt: '2027-01-09T09:30' },
    },
  });

  await pressTab('Timeline');

  expect(
    screen.getByRole('button', { name: 'Rotavirus, dose 1, Tomorrow at 09:30' }),
  ).toBeOnTheScreen();
});
