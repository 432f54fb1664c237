import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';

import {
  useDiscardDiaryDraftMutation,
  useSaveDiaryDraftMutation,
  useSaveDiaryEntryMutation,
} from '../store/diaryEndpoints';

/**
 * Stores the values of `form` as the draft of `entryId`. Operations run one at a time, and none
 * runs after one has closed the draft, so a late write cannot restore a saved or discarded draft.
 */
export function useDiaryDraft({ form, childId, entryId }) {
  const [saveDraft] = useSaveDiaryDraftMutation();
  const [discardDraft] = useDiscardDiaryDraftMutation();
  const [saveEntry] = useSaveDiaryEntryMutation();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [mutex] = useState(() => new Mutex());
  const isOpenRef = useRef(true);
  const queuedWriteRef = useRef(null);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  const buildDraft = (content = form.getValues()) => ({ entryId, childId, content });

  function runWhileOpen(operation) {
    return mutex.runExclusive(() => (isOpenRef.current ? operation() : undefined));
  }

  /** If `triggerMutation(draft)` fails, this rejects and the draft stays open. */
  function closeDraft(triggerMutation, content) {
    return runWhileOpen(async () => {
      await triggerMutation(buildDraft(content)).unwrap();
      isOpenRef.current = false;
    });
  }

  /** Never rejects. Resolves to true if the current values were stored. */
  function writeDraft() {
    // A write reads the values when it starts, so one queued write covers every change until then.
    queuedWriteRef.current ??= runWhileOpen(async () => {
      queuedWriteRef.current = null;
      const { error } = await saveDraft(buildDraft());
      setHasWriteFailed(Boolean(error));
      return !error;
    });
    return queuedWriteRef.current;
  }

  /** For a form whose changes were all reverted. Never rejects, and the draft stays open. */
  function clearDraft() {
    const unchangedDraft = buildDraft();
    // A later change needs a write that runs after this deletion.
    queuedWriteRef.current = null;
    return runWhileOpen(() => discardDraft(unchangedDraft));
  }

  return {
    hasWriteFailed,
    runWhileOpen,
    writeDraft,
    clearDraft,
    submitDraft: (validatedValues) => closeDraft(saveEntry, validatedValues),
    keepDraft: () => closeDraft(saveDraft),
    discardDraft: () => closeDraft(discardDraft),
  };
}
