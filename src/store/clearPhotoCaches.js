import { listDiaryDrafts } from '../database/diaryDraftRepository';
import { listSourceUris } from '../domain/diaryPhoto';

/** Keeps each photo that a draft has yet to import: after a capture, it is the only copy. */
export async function clearPhotoCaches({ database, photoStorage }) {
  const drafts = await listDiaryDrafts(database);
  await photoStorage.clearCaches(drafts.flatMap((draft) => listSourceUris(draft.content.photos)));
}
