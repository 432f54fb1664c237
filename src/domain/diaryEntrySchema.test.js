import { buildDiaryPhoto } from '../../test/builders/buildDiaryEntry';
import { createDiaryEntrySchema } from './diaryEntrySchema';

const schema = createDiaryEntrySchema({ birthDate: '2026-10-30', today: '2027-01-08' });
const BLANK_VALUES = { title: '', body: '', date: '2027-01-08', milestoneId: null, photos: [] };

const validateValues = (values) => schema.validateSync({ ...BLANK_VALUES, ...values });
const buildPhotos = (photoCount) => Array(photoCount).fill(buildDiaryPhoto());

it.each([
  ['only a title of 100 code points', { title: '👶'.repeat(100) }],
  ['only a body of 5,000 code points', { body: '👶'.repeat(5000) }],
  ['only 10 photos', { photos: buildPhotos(10) }],
  ['the birth date', { title: 'Born', date: '2026-10-30' }],
  ['markup and line breaks', { body: 'Sa <mamma>\n\n& lo <3' }],
])('accepts %s unchanged', (_, values) => {
  expect(validateValues(values)).toEqual({ ...BLANK_VALUES, ...values });
});

it.each([
  ['diary.errors.contentRequired', { title: ' ', body: '\n' }],
  ['diary.errors.contentRequired', { title: '\u200b', body: '\ufffc' }],
  ['diary.errors.titleTooLong', { title: 'a'.repeat(101) }],
  ['diary.errors.bodyTooLong', { body: 'a'.repeat(5001) }],
  ['diary.errors.tooManyPhotos', { photos: buildPhotos(11) }],
  ['diary.errors.photoNotAdded', { photos: [buildDiaryPhoto({ sourceUri: 'file:///1.heic' })] }],
  ['errors.dateBeforeBirth', { title: 'Early', date: '2026-10-29' }],
  ['errors.dateInFuture', { title: 'Late', date: '2027-01-09' }],
])('reports %s', (errorKey, values) => {
  expect(() => validateValues(values)).toThrow(errorKey);
});

it('keeps the text after a pasted null character', () => {
  expect(validateValues({ body: 'Before\0 after' }).body).toBe('Before after');
});

it('puts a pasted title on one line', () => {
  expect(validateValues({ title: 'First\nbath' }).title).toBe('First bath');
});
