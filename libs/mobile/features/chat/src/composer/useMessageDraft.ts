import {
  EMPTY_MESSAGE_DRAFT,
  isMessageDraftEmpty,
  isMessageDraftSendable,
  type Channel,
  type MessageDraft,
} from '@covey/domain';
import { useDraftSaver, useLiveQuery, useRecordStore } from '@covey/mobile/core';
import { useMemberPicker } from '@covey/mobile/member-ui';
import { useCommand } from '@covey/mobile/ui';
import { findSpeakerId, getMessageDraft, getMessageDraftKey, sendMessage } from '@covey/storage';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { getSpeakerScope } from '../channels/getSpeakerScope';

export interface DraftEditor {
  draft: MessageDraft;
  /** The draft's speaker, or else the current fronter, or else null. */
  speakerId: string | null;
  updateDraft: (changes: Partial<MessageDraft>) => void;
  /** Returns the current draft to a callback that outlives its render. */
  getDraft: () => MessageDraft;
  /** Asks who is speaking if `speakerId` is null. */
  sendDraft: () => Promise<void>;
}

export function useMessageDraft(channel: Channel, onSent: () => void): DraftEditor {
  const store = useRecordStore();
  const runCommand = useCommand();
  const { pickMember } = useMemberPicker();
  const { initialDraft, saveDraft, flushDraft } = useDraftSaver(getMessageDraftKey(channel.id));
  const [draft, setDraft] = useState(initialDraft ?? EMPTY_MESSAGE_DRAFT);
  const draftRef = useRef(draft);
  const speakerId = useLiveQuery(findSpeakerId, channel, draft.speakerId);

  const updateDraft = useCallback(
    (changes: Partial<MessageDraft>) => {
      const newDraft = { ...draftRef.current, ...changes };
      const isEmpty = isMessageDraftEmpty(newDraft);
      // Fixing the speaker keeps a switch from giving half a sentence to the next fronter.
      if (!isEmpty) newDraft.speakerId ??= findSpeakerId(store, channel, null);
      draftRef.current = newDraft;
      setDraft(newDraft);
      saveDraft(isEmpty ? null : newDraft);
      // A recording can arrive while the app is being suspended, when no timer fires.
      if (changes.attachment) flushDraft();
    },
    [store, channel, saveDraft, flushDraft],
  );

  // The same channel may have been open above this screen, where its draft could change.
  useFocusEffect(
    useCallback(() => {
      draftRef.current = getMessageDraft(store, channel.id) ?? {
        ...EMPTY_MESSAGE_DRAFT,
        speakerId: draftRef.current.speakerId,
      };
      setDraft(draftRef.current);
      return flushDraft;
    }, [store, channel.id, flushDraft]),
  );

  const sendDraft = async (): Promise<void> => {
    const authorMemberId =
      speakerId ?? (await pickMember({ ...getSpeakerScope(channel), title: 'Who’s speaking?' }));
    if (authorMemberId === null || !isMessageDraftSendable(draftRef.current)) return;
    if (!runCommand(() => sendMessage(store, channel.id, { ...draftRef.current, authorMemberId })))
      return;

    const isDefaultSpeaker = authorMemberId === findSpeakerId(store, channel, null);
    updateDraft({ ...EMPTY_MESSAGE_DRAFT, speakerId: isDefaultSpeaker ? null : authorMemberId });
    onSent();
  };

  return { draft, speakerId, updateDraft, getDraft: () => draftRef.current, sendDraft };
}
