import { getLocalValue, setLocalValue, type LocalValueKey, type RecordStore } from '@covey/storage';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRecordStore } from './AppSessionContext';

const SAVE_INTERVAL_MS = 400;

export interface DraftSaver<Value> {
  /** The draft that was stored when the component mounted. */
  initialDraft: Value | null;
  /** Stores the draft shortly, or deletes it if `draft` is null. */
  saveDraft: (draft: Value | null) => void;
  /** Deletes the draft at once. */
  clearDraft: () => void;
  flushDraft: () => void;
}

function createDraftSaver<Value>(store: RecordStore, key: LocalValueKey<Value>): DraftSaver<Value> {
  let pending: { draft: Value | null } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushDraft(): void {
    clearTimeout(timer);
    timer = undefined;
    store
      .runWhenIdle(() => {
        if (pending !== null) setLocalValue(store, key, pending.draft);
        pending = null;
      })
      // The text is still on screen and stays pending, so the next flush tries again.
      .catch(() => undefined);
  }

  function saveDraft(draft: Value | null): void {
    pending = { draft };
    timer ??= setTimeout(flushDraft, SAVE_INTERVAL_MS);
  }

  function clearDraft(): void {
    saveDraft(null);
    flushDraft();
  }

  return { initialDraft: getLocalValue(store, key), saveDraft, clearDraft, flushDraft };
}

/** Keeps unsent input across leaving the screen and a restart. `key` is read once, on mount. */
export function useDraftSaver<Value>(key: LocalValueKey<Value>): DraftSaver<Value> {
  const store = useRecordStore();
  const [draftSaver] = useState(() => createDraftSaver(store, key));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', draftSaver.flushDraft);
    return () => {
      subscription.remove();
      draftSaver.flushDraft();
    };
  }, [draftSaver]);

  return draftSaver;
}
