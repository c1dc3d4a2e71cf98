import type { Message } from '@covey/domain';
import {
  useAttachmentUri,
  useDateFormatter,
  useLiveQuery,
  useToday,
  type ScreenProps,
} from '@covey/mobile/core';
import { MemberAvatar, useMember } from '@covey/mobile/member-ui';
import {
  DeletedRecordScreen,
  fixedColors,
  IconButton,
  Image,
  Row,
  Screen,
  size,
  spacing,
  Stack,
  Text,
  useGoBack,
} from '@covey/mobile/ui';
import { getMessage } from '@covey/storage';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Zoom from 'react-native-zoom-reanimated';

function ViewerHeader({ message }: { message: Message }): React.JSX.Element {
  const goBack = useGoBack();
  const today = useToday();
  const author = useMember(message.authorMemberId);
  const { formatDayAndTime } = useDateFormatter();

  return (
    <Row gap="md" style={styles.header}>
      <MemberAvatar member={author} size={size.chip} />
      <Stack isFlexible>
        <Text role="heading" weight="semibold" numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {formatDayAndTime(message.createdAt, today)}
        </Text>
      </Stack>
      <IconButton icon={X} label="Close" onPress={goBack} />
    </Row>
  );
}

/** The content has the photo's own proportions, so that panning stops at the photo's edges. */
function ZoomablePhoto({
  path,
  aspectRatio,
}: {
  path: string;
  aspectRatio: number | null;
}): React.JSX.Element {
  const uri = useAttachmentUri(path);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const photoSize = {
    width: Math.min(frame.width, aspectRatio === null ? Infinity : frame.height * aspectRatio),
    height: Math.min(frame.height, aspectRatio === null ? Infinity : frame.width / aspectRatio),
  };

  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
      {uri !== null && (
        <Zoom>
          <Image uri={uri} description="Full-screen photo" contentFit="contain" style={photoSize} />
        </Zoom>
      )}
    </View>
  );
}

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): React.JSX.Element {
  const message = useLiveQuery(getMessage, route.params.messageId);

  if (message?.attachment?.kind !== 'image') {
    return <DeletedRecordScreen title="This photo was deleted" />;
  }
  return (
    <Screen hasCustomBottom header={<ViewerHeader message={message} />}>
      <ZoomablePhoto {...message.attachment} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.row, paddingHorizontal: spacing.gutter },
  frame: { flex: 1, backgroundColor: fixedColors.black },
});
