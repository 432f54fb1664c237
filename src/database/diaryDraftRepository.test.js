import * as fc from 'fast-check';

import { buildChild } from '../../test/builders/buildChild';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { getDiaryDraft, listDiaryDrafts, upsertDiaryDraft } from './diaryDraftRepository';

const DRAFT = { entryId: 'entry-1', childId: 'nora', content: {}, updatedAt: 1 };

it('returns any text unchanged', async () => {
  const database = await createTestDatabase([buildChild()]);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', size: 'medium' }), async (body) => {
      await upsertDiaryDraft(database, { ...DRAFT, content: { body } });

      expect((await getDiaryDraft(database, 'entry-1')).content).toEqual({ body });
    }),
    { seed: 20270108, examples: [['a\0b'], ['\ud83d'], [' \n']] },
  );
});

it('lists the last written draft first after the clock was set back', async () => {
  const database = await createTestDatabase([buildChild()]);
  await upsertDiaryDraft(database, { ...DRAFT, entryId: 'first', updatedAt: 200 });
  await upsertDiaryDraft(database, { ...DRAFT, entryId: 'second', updatedAt: 300 });
  await upsertDiaryDraft(database, { ...DRAFT, entryId: 'first', updatedAt: 100 });

  const drafts = await listDiaryDrafts(database);

  expect(drafts.map((draft) => draft.entryId)).toEqual(['first', 'second']);
});
