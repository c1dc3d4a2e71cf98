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
import {
  findSpeakerId,
  getMessageDraft,
  getMessageDraftKey,
  listFronterIds,
  sendMessage,
} from '@covey/storage';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { getSpeakerScope } from '../channels/getSpeakerScope';

export interface DraftEditor {
  draft: MessageDraft;
  /** The draft's speaker, or else the current fronter, or else null. */
  speakerId: string | null;
  /** The speaker of a draft that was begun before a switch, until the user selects a speaker. */
  previousAuthorId: string | null;
  /** The selection also applies to later messages, until the screen closes. */
  selectSpeaker: (memberId: string) => void;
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
  const selectedSpeakerIdRef = useRef<string | null>(null);
  const [hasSelectedSpeaker, setHasSelectedSpeaker] = useState(false);
  const fronterIds = useLiveQuery(listFronterIds);
  const speakerId = useLiveQuery(findSpeakerId, channel, draft.speakerId);

  const updateDraft = useCallback(
    (changes: Partial<MessageDraft>) => {
      const newDraft = { ...draftRef.current, ...changes };
      const isEmpty = isMessageDraftEmpty(newDraft);
      // A stored `speakerId` keeps the author of unsent text from changing at a switch.
      newDraft.speakerId = isEmpty
        ? selectedSpeakerIdRef.current
        : (newDraft.speakerId ?? findSpeakerId(store, channel, null));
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
        speakerId: selectedSpeakerIdRef.current,
      };
      setDraft(draftRef.current);
      return flushDraft;
    }, [store, channel.id, flushDraft]),
  );

  const selectSpeaker = (memberId: string): void => {
    const isDefaultSpeaker = memberId === findSpeakerId(store, channel, null);
    selectedSpeakerIdRef.current = isDefaultSpeaker ? null : memberId;
    setHasSelectedSpeaker(true);
    updateDraft({ speakerId: memberId });
  };

  const sendDraft = async (): Promise<void> => {
    const authorMemberId =
      speakerId ?? (await pickMember({ ...getSpeakerScope(channel), title: 'Who’s speaking?' }));
    if (authorMemberId === null || !isMessageDraftSendable(draftRef.current)) return;
    if (speakerId === null) selectSpeaker(authorMemberId);

    const input = { ...draftRef.current, authorMemberId };
    if (!runCommand(() => sendMessage(store, channel.id, input))) return;
    updateDraft(EMPTY_MESSAGE_DRAFT);
    onSent();
  };

  const isSpeakerFronting = speakerId !== null && fronterIds.includes(speakerId);
  return {
    draft,
    speakerId,
    previousAuthorId: hasSelectedSpeaker || isSpeakerFronting ? null : speakerId,
    selectSpeaker,
    updateDraft,
    getDraft: () => draftRef.current,
    sendDraft,
  };
}
