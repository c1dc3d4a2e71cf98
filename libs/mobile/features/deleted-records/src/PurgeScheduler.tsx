import { useAppSession, useForegroundEffect, useLiveQuery } from '@covey/mobile/core';
import {
  deletePurgedAttachments,
  deleteUnusedAttachments,
  findNextPurgeTime,
  listPurgedAttachmentNames,
  purgeExpiredRecordsInBatches,
} from '@covey/storage';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Sync can bring a record that is due earlier than any known one. */
const MAX_DELAY_MS = millisecondsInHour;

/** A failed step leaves its work in place, and the next run repeats it. */
function ignoreFailure(): null {
  return null;
}

/** Purges at launch, on return to the foreground and when a record is due. It renders nothing. */
export function PurgeScheduler(): null {
  const { store, attachments } = useAppSession();
  const purgedAttachmentNames = useLiveQuery(listPurgedAttachmentNames);
  const [runCount, setRunCount] = useState(0);
  useForegroundEffect(() => setRunCount(runCount + 1));

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const scheduleNextRun = (dueTime: number | null): void => {
      if (!isCurrent) return;
      const delayMs = Math.min(MAX_DELAY_MS, (dueTime ?? Infinity) - store.getNow().getTime());
      timer = setTimeout(() => setRunCount(runCount + 1), delayMs);
    };
    void purgeExpiredRecordsInBatches(store)
      .then(() => store.runWhenIdle(() => findNextPurgeTime(store)))
      .catch(ignoreFailure)
      .then(scheduleNextRun);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [store, runCount]);

  useEffect(() => {
    deletePurgedAttachments(store, attachments).catch(ignoreFailure);
  }, [store, attachments, purgedAttachmentNames, runCount]);

  useEffect(() => {
    deleteUnusedAttachments(store, attachments).catch(ignoreFailure);
  }, [store, attachments]);

  return null;
}
