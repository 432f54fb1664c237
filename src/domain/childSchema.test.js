import { buildChild } from '../../test/builders/buildChild';
import { createChildSchema, createDeleteChildSchema } from './childSchema';

function validateChild(overrides, context) {
  return createChildSchema({ today: '2027-01-08', ...context }).validateSync(buildChild(overrides));
}

it.each([
  ['surrounding spaces', ' Åse Marie '],
  ['a line break', 'Åse\r\nMarie'],
  ['a tab and a no-break space', 'Åse\t\u00a0Marie'],
  ['direction marks', '\u202aÅse Marie\u202c'],
  ['a null character', 'Åse\0 Marie'],
  ['a combining ring', 'A\u030ase Marie'],
])('reads a name with %s as "Åse Marie"', (description, name) => {
  expect(validateChild({ name }).name).toBe('Åse Marie');
});

it.each([
  ['39 letters and an emoji', { name: `${'a'.repeat(39)}👶` }, {}],
  ['a curly apostrophe', { name: 'D’Arcy' }, {}],
  ['an emoji with a joiner', { name: 'Nora 🐻\u200d❄\ufe0f' }, {}],
  ['a birth today', { birthDate: '2027-01-08' }, {}],
  ['a birth exactly six years ago', { birthDate: '2021-01-08' }, {}],
  [
    'an unchanged birth date more than six years ago',
    { birthDate: '2020-05-01' },
    { storedBirthDate: '2020-05-01' },
  ],
  [
    'an unchanged birth date after today',
    { birthDate: '2027-01-09' },
    { storedBirthDate: '2027-01-09' },
  ],
  ['a birth on the date of the earliest record', {}, { earliestRecordDate: '2026-10-30' }],
  ['a due date 22 days after birth', { expectedBirthDate: '2026-11-21' }, {}],
  ['a due date 126 days after birth', { expectedBirthDate: '2027-03-05' }, {}],
])('accepts %s', (title, overrides, context) => {
  expect(validateChild(overrides, context)).toEqual(buildChild(overrides));
});

it.each([
  [{ name: '  ' }, {}, 'nameRequired'],
  [{ name: '\u200b' }, {}, 'nameRequired'],
  [{ name: 'a'.repeat(41) }, {}, 'nameTooLong'],
  [{ birthDate: null }, {}, 'birthDateRequired'],
  [{ birthDate: '2027-01-09' }, {}, 'birthDateInFuture'],
  [{ birthDate: '2021-01-07' }, {}, 'birthDateTooOld'],
  [{ birthDate: '2026-11-02' }, { earliestRecordDate: '2026-11-01' }, 'birthDateAfterRecord'],
  [{ expectedBirthDate: '2026-11-20' }, {}, 'correctionNotNeeded'],
  [{ expectedBirthDate: '2027-03-06' }, {}, 'dueDateTooLate'],
])('rejects %j in context %j with %s', (overrides, context, expectedError) => {
  expect(() => validateChild(overrides, context)).toThrow(`child.errors.${expectedError}`);
});

it.each([
  [' åse ', true],
  ['A\u030ASE', true],
  ['Ase', false],
  ['', false],
])('typing %j confirms deleting Åse: %s', (typedName, isExpectedValid) => {
  expect(createDeleteChildSchema('Åse').isValidSync({ typedName })).toBe(isExpectedValid);
});

it('confirms deleting D’Arcy with a straight apostrophe', () => {
  expect(createDeleteChildSchema('D’Arcy').isValidSync({ typedName: "D'Arcy" })).toBe(true);
});
