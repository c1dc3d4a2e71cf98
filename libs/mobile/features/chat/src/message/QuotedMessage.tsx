import { useOptionalMember } from '@covey/mobile/member-ui';
import { spacing, Stack, Text, useColorTones } from '@covey/mobile/ui';
import type { MessageQuote } from '@covey/storage';
import { StyleSheet } from 'react-native';

interface QuotedMessageProps {
  /** Null if the quoted message is deleted. */
  quote: MessageQuote | null;
  namePrefix?: string;
}

export function QuotedMessage({ quote, namePrefix = '' }: QuotedMessageProps): React.JSX.Element {
  const author = useOptionalMember(quote?.authorMemberId ?? null);
  const tones = useColorTones(author?.color);

  return (
    <Stack style={[styles.quote, { borderColor: tones.solid }]}>
      {author && (
        <Text variant="caption" weight="semibold" color={tones.text} numberOfLines={1}>
          {namePrefix + author.name}
        </Text>
      )}
      <Text variant="caption" tone="textSecondary" numberOfLines={1}>
        {quote?.preview ?? 'The original message was deleted'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3 },
});
