import { useAppNavigation, useAppSession, useAuthentication } from '@covey/mobile/core';
import {
  Button,
  CheckRow,
  ListCard,
  Screen,
  ScrollContent,
  TextField,
  useAction,
} from '@covey/mobile/ui';
import { useState } from 'react';
import { DeletionSummary } from './DeletionSummary';

const CONFIRMATION_WORD = 'DELETE';
const RELAY_FAILURE_MESSAGE =
  'Couldn’t delete the relay data, so nothing here was deleted. Try again, or untick that option.';

export interface DeleteAllDataScreenProps {
  hasRelayData: boolean;
  deleteRelayData: () => Promise<void>;
}

export function DeleteAllDataScreen({
  hasRelayData,
  deleteRelayData,
}: DeleteAllDataScreenProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const { deleteAllData } = useAppSession();
  const authenticateUser = useAuthentication();
  const [confirmationText, setConfirmationText] = useState('');
  const [includesRelayData, setIncludesRelayData] = useState(false);

  const [startDeletion, isDeleting] = useAction(async () => {
    if (!(await authenticateUser('Delete all data'))) return;
    // The relay goes first, because the local deletion discards the only key that can request it.
    if (hasRelayData && includesRelayData) await deleteRelayData();
    // Leaving the screen during a slow relay request cancels the rest.
    if (navigation.isFocused()) deleteAllData();
  }, RELAY_FAILURE_MESSAGE);

  return (
    <Screen
      title="Delete all data"
      footer={
        <Button
          label="Delete everything"
          variant="destructive"
          isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isLoading={isDeleting}
          onPress={startDeletion}
        />
      }
    >
      <ScrollContent gap="lg">
        <DeletionSummary />
        {hasRelayData && (
          <ListCard>
            <CheckRow
              title="Also delete my relay data"
              subtitle="This device can’t do it later. Your other devices keep their data but stop syncing until you pair them again."
              isChecked={includesRelayData}
              onChange={setIncludesRelayData}
            />
          </ListCard>
        )}
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={confirmationText}
          onChangeText={setConfirmationText}
        />
      </ScrollContent>
    </Screen>
  );
}
