import { screen } from '@testing-library/react-native';

import { buildDiaryEntry } from '../../../test/builders/buildDiaryEntry';
import {
  listSavedEntries,
  renderDiary,
  renderEditForm,
  renderNewEntryForm,
} from '../../../test/drivers/diaryDriver';
import { pressButton, pressTab, tapReminder, typeText } from '../../../test/userActions';
import { listDiaryDrafts } from '../../database/diaryDraftRepository';
import { upsertSkillObservation } from '../../database/skillObservationRepository';

async function openCurrentMilestone() {
  await pressTab('Timeline');
  await pressButton('Now: First smiles');
}

async function addMilestoneEntry(title) {
  await openCurrentMilestone();
  await pressButton('Add diary entry for this milestone');
  await typeText('Title', title);
  await pressButton('Save');
}

it('shows an entry that was added for the milestone', async () => {
  await renderDiary();

  await addMilestoneEntry('A real smile');

  expect(screen.getByRole('heading', { name: 'From the diary' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^A real smile/ })).toBeOnTheScreen();
});

it('shows no entries of other milestones or children', async () => {
  await renderDiary([
    buildDiaryEntry({ id: 'unlinked' }),
    buildDiaryEntry({ id: 'earlier', milestoneId: 1 }),
    buildDiaryEntry({ id: 'sibling', milestoneId: 2, childId: 'emil' }),
  ]);

  await openCurrentMilestone();

  expect(screen.queryByText('From the diary')).toBeNull();
});

it('opens a linked entry', async () => {
  await renderDiary([buildDiaryEntry({ milestoneId: 2 })]);
  await openCurrentMilestone();

  await pressButton(/^A real smile/);

  expect(screen.getByText('Right after the morning feed.')).toBeOnTheScreen();
});

it.each([
  [0, 3],
  [1, 30],
  [2, 31],
])('shows, after %i taps on "Show more entries", %i of 31', async (tapCount, expectedCount) => {
  await renderDiary(
    Array.from({ length: 31 }, (_, index) => buildDiaryEntry({ id: `${index}`, milestoneId: 2 })),
  );
  await openCurrentMilestone();

  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await pressButton('Show more entries');
  }

  expect(screen.getAllByText('A real smile')).toHaveLength(expectedCount);
});

it('fills in the title, date and milestone of a noticed skill', async () => {
  const app = await renderDiary();
  await upsertSkillObservation(app.database, {
    childId: 'nora',
    skillId: 'social-smile',
    date: '2026-12-20',
  });
  await openCurrentMilestone();
  await pressButton(/Noticed 20 December 2026$/);
  await pressButton('Write about it in the diary');

  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([
    { title: 'Smiles back at you', date: '2026-12-20', milestoneId: 2 },
  ]);
});

it('keeps an unfinished entry while another is added for the milestone', async () => {
  const app = await renderNewEntryForm();
  await typeText('Title', 'Unfinished');
  await app.restartApp();

  await addMilestoneEntry('A real smile');

  expect(await listSavedEntries(app)).toMatchObject([{ title: 'A real smile', milestoneId: 2 }]);
  expect(await listDiaryDrafts(app.database)).toMatchObject([
    { content: { title: 'Unfinished', milestoneId: null } },
  ]);
});

describe('after a reminder has opened the milestone above a form', () => {
  const REMINDER_ID = 'milestone:nora:2:lead';

  it('returns to that form instead of editing its entry twice', async () => {
    const app = await renderEditForm(buildDiaryEntry({ milestoneId: 2 }));
    await typeText('Title', 'Two smiles');
    await tapReminder(app, REMINDER_ID);
    await pressButton(/^A real smile/);

    await pressButton('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Two smiles');
    expect(screen.getAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('does not delete the entry that the form is editing', async () => {
    const app = await renderEditForm(buildDiaryEntry({ milestoneId: 2 }));
    await tapReminder(app, REMINDER_ID);
    await pressButton(/^A real smile/);

    await pressButton('Delete');

    expect(screen.getByText(/^You are editing this entry/)).toBeOnTheScreen();
  });

  it('keeps a separate draft for each new entry', async () => {
    const app = await renderNewEntryForm();
    await typeText('Title', 'First');
    await tapReminder(app, REMINDER_ID);
    await pressButton('Add diary entry for this milestone');

    await typeText('Title', 'Second');

    expect(await listDiaryDrafts(app.database)).toMatchObject([
      { content: { title: 'Second' } },
      { content: { title: 'First' } },
    ]);
  });
});
