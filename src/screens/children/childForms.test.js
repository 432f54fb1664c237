import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { pickDate, pressButton, pressRadio, pressTab, typeText } from '../../../test/userActions';
import { listChildren } from '../../database/childRepository';
import { upsertSkillObservation } from '../../database/skillObservationRepository';

let app;

it('accepts a child born today shortly after midnight', async () => {
  await renderApp({ now: '2026-07-15T00:30' });
  await typeText('Name', 'Nora');
  await pickDate('Date of birth', '2026-07-15');

  await pressButton('See the timeline');

  expect(screen.getByText('0 weeks, 0 days')).toBeOnTheScreen();
});

describe('adding a second child', () => {
  beforeEach(async () => {
    app = await renderApp({ children: [buildChild()] });
    await pressButton(/^Switch child/);
    await pressButton('Add child');
    await typeText('Name', 'Iver');
    await pickDate('Date of birth', '2026-12-01');
  });

  it('stores every field', async () => {
    await pressButton('Born early? Add the due date');
    await pickDate('Due date', '2027-01-20');
    await pressRadio('Boy');
    await pressRadio('Yellow');

    await pressButton('Add child');

    expect((await listChildren(app.database))[1]).toMatchObject({
      name: 'Iver',
      birthDate: '2026-12-01',
      expectedBirthDate: '2027-01-20',
      sex: 'boy',
      color: 'yellow',
    });
  });

  it('suggests a colour that the first child does not have', () => {
    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  it('leads to the timeline of the new child', async () => {
    await pressButton('Add child');

    expect(screen.getByText('Iver is')).toBeOnTheScreen();
  });

  it('writes one row for three fast taps', async () => {
    await pressButton('Add child', { tapCount: 3 });

    expect(await listChildren(app.database)).toHaveLength(2);
  });

  it('keeps the input when the write fails', async () => {
    app.failDatabaseWrites();

    await pressButton('Add child');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iver');
  });

  it('saves on a retry after a failed write', async () => {
    const restoreWrites = app.failDatabaseWrites();
    await pressButton('Add child');
    restoreWrites();

    await pressButton('Add child');

    expect(await listChildren(app.database)).toHaveLength(2);
  });

  it('keeps the input when leaving is cancelled', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iver');
  });

  it('returns to the first child when the changes are discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Nora is')).toBeOnTheScreen();
  });
});

describe('editing a child', () => {
  async function openEditForm(overrides, seed) {
    app = await renderApp({ children: [buildChild(overrides)], seed });
    await pressTab('Settings');
    await pressButton(/^Nora, Born/);
  }

  it('renames a child who has turned six', async () => {
    await openEditForm({ birthDate: '2020-05-01' });
    await typeText('Name', 'Nora Marie');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Nora Marie, Born 1 May 2020' })).toBeOnTheScreen();
  });

  it('refuses a birth date after a record, naming the date of the record', async () => {
    const observation = { childId: 'nora', skillId: 'social-smile', date: '2026-12-05' };
    await openEditForm({}, ({ database }) => upsertSkillObservation(database, observation));
    await pickDate('Date of birth', '2026-12-06');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/earliest record is from 5 December 2026/);
  });

  it('checks the due date again when the birth date moves', async () => {
    await openEditForm({ expectedBirthDate: '2026-11-25' });
    await pickDate('Date of birth', '2026-11-10');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The due date is only needed/);
  });

  it('clears the error of the due date when the birth date is corrected', async () => {
    await openEditForm({ expectedBirthDate: '2026-11-25' });
    await pickDate('Date of birth', '2026-11-10');
    await pressButton('Save');

    await pickDate('Date of birth', '2026-10-10');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes the due date', async () => {
    await openEditForm({ expectedBirthDate: '2026-11-25' });

    await pressButton('Remove the due date');
    await pressButton('Save');

    expect(await listChildren(app.database)).toEqual([buildChild()]);
  });
});
