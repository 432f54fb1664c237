import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pickTime, pressButton, typeText } from '../../../test/userActions';

const FORMS = [
  {
    formName: 'completion',
    rowLabel: /^Check-up,/,
    editForm: () => typeText('Note (optional)', 'All well'),
    expectedFields: { note: 'All well' },
  },
  {
    formName: 'appointment',
    rowLabel: /^Add your appointment/,
    editForm: () => pickTime('Appointment, time', '13:15'),
    expectedFields: { appointmentAt: Date.parse('2027-01-29T13:15+01:00') },
  },
  {
    formName: 'questions',
    rowLabel: /^Your questions/,
    editForm: () => typeText('What would you like to ask?', 'Sleep?'),
    expectedFields: { questionsText: 'Sleep?' },
  },
];

describe.each(FORMS)('the $formName form', ({ rowLabel, editForm, expectedFields }) => {
  async function openEditedForm() {
    const app = await renderHealthTab();
    await pressButton(/^3-month visit,/);
    await pressButton(rowLabel);
    await editForm();
    return app;
  }

  it('reports a failed write', async () => {
    const { failDatabaseWrites } = await openEditedForm();
    failDatabaseWrites();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /^This could not be saved/ })).toBeOnTheScreen();
  });

  it('saves the kept input on a retry', async () => {
    const { failDatabaseWrites, readRecords } = await openEditedForm();
    const restoreWrites = failDatabaseWrites();
    await pressButton('Save');
    restoreWrites();

    await pressButton('Save');

    expect(await readRecords()).toMatchObject({ 'visit-3-months': expectedFields });
  });

  it('closes only itself on three fast taps on Save', async () => {
    await openEditedForm();

    await pressButton('Save', { tapCount: 3 });

    expect(screen.getByRole('heading', { name: 'Visit for Nora' })).toBeOnTheScreen();
  });

  it('asks before discarding its changes', async () => {
    await openEditedForm();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('writes nothing when the app restarts before Save', async () => {
    const { readRecords, restartApp } = await openEditedForm();

    await restartApp();

    expect(await readRecords()).toEqual({});
  });
});
