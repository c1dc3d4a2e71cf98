import { listVotedOptionIds } from '@covey/domain';
import { useDeviceServices, useForegroundEffect } from '@covey/mobile/core';
import { useAnnouncement, useCommand } from '@covey/mobile/ui';
import { castVote, type PollWithResults } from '@covey/storage';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface VotingState {
  voterId: string | null;
  /** The options chosen but not yet submitted, or null if the selection is unchanged. */
  draftOptionIds: string[] | null;
  hasSubmitted: boolean;
}

const INITIAL_STATE: VotingState = { voterId: null, draftOptionIds: null, hasSubmitted: false };

export interface Voting {
  voterId: string | null;
  selectedOptionIds: string[];
  /** The stored vote of `voterId`. Always empty on an anonymous poll. */
  votedOptionIds: string[];
  showsResults: boolean;
  selectVoter: (memberId: string) => void;
  selectOption: (optionId: string) => void;
  editVote: () => void;
  cancelEdit: () => void;
  submitVote: () => void;
}

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** The state and actions of voting on an open poll. No voter is ever preselected. */
export function useVoting(poll: PollWithResults): Voting {
  const runCommand = useCommand();
  const { haptics } = useDeviceServices();
  const [{ voterId, draftOptionIds, hasSubmitted }, setState] = useState(INITIAL_STATE);

  // Whoever returns to the screen may be another member.
  const resetState = useCallback(() => setState(INITIAL_STATE), []);
  useFocusEffect(useCallback(() => resetState, [resetState]));
  useForegroundEffect(resetState);
  useAnnouncement(hasSubmitted ? 'Your vote is counted.' : undefined);

  const votedOptionIds = voterId === null ? [] : listVotedOptionIds(poll.results, voterId);
  // An edit from another device can remove a drafted option.
  const selectedOptionIds = poll.options
    .map(({ id }) => id)
    .filter((id) => draftOptionIds?.includes(id));
  const setDraft = (optionIds: string[] | null): void =>
    setState({ voterId, draftOptionIds: optionIds, hasSubmitted: false });

  // A picker calls this later, and a draft that was reset in the meantime must not return.
  const selectVoter = (memberId: string): void =>
    setState((state) => {
      const keepsDraft = state.voterId === null || state.voterId === memberId;
      return {
        voterId: memberId,
        draftOptionIds: keepsDraft ? state.draftOptionIds : null,
        hasSubmitted: false,
      };
    });

  const submitVote = (): void => {
    if (voterId === null) return;
    const vote = { pollId: poll.id, voterMemberId: voterId, optionIds: selectedOptionIds };
    if (!runCommand((store) => castVote(store, vote))) return;
    haptics.playFeedback('success');
    setState({
      voterId: poll.anonymous ? null : voterId,
      draftOptionIds: null,
      hasSubmitted: true,
    });
  };

  return {
    voterId,
    selectedOptionIds,
    votedOptionIds,
    showsResults: hasSubmitted || (votedOptionIds.length > 0 && draftOptionIds === null),
    selectVoter,
    selectOption: (optionId) =>
      setDraft(poll.multi ? toggleId(selectedOptionIds, optionId) : [optionId]),
    editVote: () => setDraft(votedOptionIds),
    cancelEdit: () => setDraft(null),
    submitVote,
  };
}
