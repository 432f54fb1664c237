import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pressButton, tapReminder, typeText } from '../../../test/userActions';

const FIELD_LABEL = 'What would you like to ask?';

async function openQuestionsForm() {
  const app = await renderHealthTab({ records: { 'visit-3-months': { questionsText: 'Sleep?' } } });
  await pressButton('Your questions, 3-month visit, Sleep?');
  return app;
}

it('opens on the stored questions', async () => {
  await openQuestionsForm();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Sleep?');
});

it.each([
  [' Søvn <3?\nD-vitamin & tran? \n', 'Søvn <3?\nD-vitamin & tran?'],
  [' \n', null],
])('stores %j as %j', async (typedText, expectedText) => {
  const { readRecords } = await openQuestionsForm();

  await typeText(FIELD_LABEL, typedText);
  await pressButton('Save');

  expect(await readRecords()).toMatchObject({ 'visit-3-months': { questionsText: expectedText } });
});

it('rejects 2,001 characters', async () => {
  await openQuestionsForm();

  await typeText(FIELD_LABEL, '?'.repeat(2001));
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /2,000 characters or fewer/ })).toBeOnTheScreen();
});

it('is reused when a tapped reminder leads to the same questions', async () => {
  const app = await openQuestionsForm();
  await typeText(FIELD_LABEL, 'Sleep? Rash?');
  await tapReminder(app, 'visit:nora:visit-3-months:lead');

  await pressButton('Your questions, Sleep?');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Sleep? Rash?');
});
