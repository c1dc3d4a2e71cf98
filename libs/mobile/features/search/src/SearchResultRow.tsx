import { countMatchingTerms, findBestMatchingLine } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useToday } from '@covey/mobile/core';
import { MemberAvatar, useOptionalMember } from '@covey/mobile/member-ui';
import {
  getPlainText,
  IconTile,
  ListCardItem,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@covey/mobile/ui';
import type { SearchResult } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { HighlightedText } from './HighlightedText';
import { openSearchResult } from './openSearchResult';
import { useResultTypeAppearances } from './useResultTypeAppearances';

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
  isFirst: boolean;
  isLast: boolean;
}

/** Removes Markdown syntax, unless that also removes a match, such as one in the URL of a link. */
function getResultLine({ type, text }: SearchResult, terms: string[]): string {
  const line = findBestMatchingLine(text, terms);
  if (type !== 'Member' && type !== 'Note') return line;
  const plainLine = getPlainText(line);
  return countMatchingTerms(plainLine, terms) < countMatchingTerms(line, terms) ? line : plainLine;
}

export function SearchResultRow({
  result,
  terms,
  ...position
}: SearchResultRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDayAndTime } = useDateFormatter();
  const appearance = useResultTypeAppearances()[result.type];
  const member = useOptionalMember(result.memberId ?? null);
  const { title, timestamp } = result;
  const line = getResultLine(result, terms);
  const captionParts =
    result.type === 'Member'
      ? [member?.isCustomFront && 'Custom front', member?.archived && 'Archived']
      : [
          result.isPreviewHidden && 'Preview hidden',
          member?.name,
          result.channelName,
          timestamp && formatDayAndTime(timestamp, today),
        ];
  const caption = captionParts.filter(Boolean).join(' · ');

  return (
    <ListCardItem {...position} dividerInset="avatar" testID="search-result">
      <Touchable
        role="button"
        onPress={() => openSearchResult(navigation, result)}
        style={styles.row}
      >
        {member === null || result.type === 'Note' ? (
          <IconTile icon={appearance.icon} color={result.color ?? appearance.color} size={40} />
        ) : (
          <MemberAvatar member={member} />
        )}
        <Stack isFlexible justify="center" style={styles.texts}>
          {title !== undefined && <HighlightedText line={title} terms={terms} weight="semibold" />}
          {line !== '' && (
            <HighlightedText
              line={line}
              terms={terms}
              variant="bodySmall"
              tone={title === undefined ? 'text' : 'textSecondary'}
            />
          )}
          {caption !== '' && (
            <Text variant="caption" tone="textSecondary" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </Stack>
      </Touchable>
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
});
