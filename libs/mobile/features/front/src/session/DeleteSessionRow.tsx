import { Card, ListRow, spacing, useCommand, useGoBack } from '@covey/mobile/ui';
import { deleteRecord } from '@covey/storage';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

export function DeleteSessionRow({ sessionId }: { sessionId: string }): React.JSX.Element {
  const goBack = useGoBack();
  const runCommand = useCommand();

  const deleteSession = (): void => {
    const isDeleted = runCommand((store) => deleteRecord(store, 'FrontSession', sessionId), {
      undoMessage: 'Session deleted',
    });
    if (isDeleted) goBack();
  };

  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow variant="destructive" icon={Trash} title="Delete session" onPress={deleteSession} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xl } });
