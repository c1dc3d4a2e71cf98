import { useAppNavigation, useAppSession, useAuthentication } from '@covey/mobile/core';
import {
  Button,
  CheckRow,
  getErrorMessage,
  ListCard,
  Notice,
  Screen,
  ScrollContent,
  TextField,
  useAction,
} from '@covey/mobile/ui';
import { useState } from 'react';
import { DeletionSummary } from './DeletionSummary';

const CONFIRMATION_WORD = 'DELETE';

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
  const [relayErrorMessage, setRelayErrorMessage] = useState<string | null>(null);

  const [startDeletion, isDeleting] = useAction(async () => {
    setRelayErrorMessage(null);
    if (!(await authenticateUser('Delete all data'))) return;
    try {
      // The relay goes first, because the local deletion discards the key that signs the request.
      if (hasRelayData && includesRelayData) await deleteRelayData();
    } catch (error) {
      setRelayErrorMessage(getErrorMessage(error, 'The relay data couldn’t be deleted.'));
      return;
    }
    // Leaving the screen during a slow relay request cancels the local deletion.
    if (navigation.isFocused()) deleteAllData();
  });

  return (
    <Screen
      title="Delete all data"
      toolbar={
        relayErrorMessage !== null && (
          <Notice
            kind="error"
            message={`Nothing on this device was deleted. ${relayErrorMessage}`}
          />
        )
      }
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
