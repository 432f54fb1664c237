import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pickDate, pickTime, pressButton } from '../../../test/userActions';

const DATE_LABEL = 'Appointment, date';

const queryButton = (name) => screen.queryByRole('button', { name });

async function openNewAppointment() {
  await renderHealthTab();
  await pressButton('Add your appointment, 3-month visit');
}

async function openStoredAppointment() {
  const app = await renderHealthTab({
    records: { 'visit-3-months': { appointmentAt: '2027-02-02T13:15' } },
  });
  await pressButton('Change the appointment, 3-month visit');
  return app;
}

it('replaces the computed date with the appointment', async () => {
  await openNewAppointment();

  await pickDate(DATE_LABEL, '2027-02-02');
  await pickTime('Appointment, time', '13:15');
  await pressButton('Save');

  expect(queryButton('3-month visit, Tue 2 Feb at 13:15, Next · in 25 days')).toBeOnTheScreen();
});

it('keeps the time when the date moves into summer time', async () => {
  await openStoredAppointment();

  await pickDate(DATE_LABEL, '2027-03-30');
  await pressButton('Save');

  expect(queryButton(/^3-month visit, Tue 30 Mar at 13:15/)).toBeOnTheScreen();
});

it('rejects a date before birth', async () => {
  await openNewAppointment();

  await pickDate(DATE_LABEL, '2026-10-29');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /on or after the date of birth/ })).toBeOnTheScreen();
});

it('says that a past date gets no reminder', async () => {
  await openNewAppointment();

  await pickDate(DATE_LABEL, '2027-01-07');

  expect(screen.getByText(/^This date has passed/)).toBeOnTheScreen();
});

describe('an appointment after the last rotavirus date', () => {
  const NOTICE_PATTERN = /^The appointment is after 19 February/;

  it('is pointed out before saving', async () => {
    await openNewAppointment();

    await pickDate(DATE_LABEL, '2027-02-20');

    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });

  it('is pointed out on the tab once stored', async () => {
    await renderHealthTab({ records: { 'visit-3-months': { appointmentAt: '2027-02-20T08:00' } } });

    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });
});

it('offers an outstanding dose the appointment of another dose of its visit', async () => {
  await renderHealthTab({
    now: '2027-02-01T12:00',
    records: {
      'visit-3-months': { doneDate: '2027-01-29' },
      'six-in-one-1': { appointmentAt: '2027-02-05T08:45' },
    },
  });

  await pressButton('Add your appointment, Pneumococcal, dose 1');
  await pressButton('Save');

  expect(queryButton('Pneumococcal, dose 1, Fri 5 Feb at 08:45')).toBeOnTheScreen();
});

describe('removing the appointment', () => {
  it('restores the computed date, also after three taps', async () => {
    await openStoredAppointment();

    await pressButton('Remove the appointment', { tapCount: 3 });

    expect(queryButton(/^3-month visit, Around 29 January/)).toBeOnTheScreen();
  });

  it('closes a changed form without the discard question', async () => {
    await openStoredAppointment();
    await pickDate(DATE_LABEL, '2027-02-03');

    await pressButton('Remove the appointment');

    expect(queryButton(/^3-month visit, Around 29 January/)).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openStoredAppointment();
    await pressButton('Remove the appointment');

    await pressButton('Undo');

    expect(queryButton(/^3-month visit, Tue 2 Feb at 13:15/)).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { failDatabaseWrites } = await openStoredAppointment();
    failDatabaseWrites();

    await pressButton('Remove the appointment');

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });
});
