import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import {
  Card,
  DeletedRecordScreen,
  ListCardItem,
  Screen,
  SectionHeading,
  Stack,
  Text,
  TextButton,
  VirtualList,
} from '@covey/mobile/ui';
import { getFrontSession, listFrontComments } from '@covey/storage';
import { CommentRow } from './CommentRow';
import { DeleteSessionRow } from './DeleteSessionRow';
import { SessionActions } from './SessionActions';
import { SessionOverview } from './SessionOverview';

export function FrontSessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'FrontSessionDetail'>): React.JSX.Element {
  const { sessionId } = route.params;
  const session = useLiveQuery(getFrontSession, sessionId);
  const comments = useLiveQuery(listFrontComments, sessionId);
  if (session === null) return <DeletedRecordScreen title="This session was deleted" />;

  return (
    <Screen
      navigationActions={
        <TextButton
          label="Edit"
          tone="text"
          accessibilityLabel="Edit session"
          onPress={() => navigation.navigate('FrontSessionForm', { sessionId })}
        />
      }
      footer={<SessionActions session={session} />}
    >
      <VirtualList
        data={comments}
        ListHeaderComponent={
          <Stack gap="md">
            <SessionOverview session={session} />
            <SectionHeading title="Comments" detail={comments.length || undefined} />
          </Stack>
        }
        ListEmptyComponent={
          <Card>
            <Text variant="bodySmall" tone="textSecondary">
              No comments yet. Anyone can add what they remember.
            </Text>
          </Card>
        }
        ListFooterComponent={<DeleteSessionRow sessionId={sessionId} />}
        renderItem={({ item: comment, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === comments.length - 1}>
            <CommentRow comment={comment} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
