import { radius, size, spacing } from '@covey/design-tokens';
import { parseSearchTerms } from '@covey/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import EMOJI_GROUPS from 'unicode-emoji-json/data-by-group.json';
import { Button } from '../controls/Button';
import { ChipList } from '../controls/ChipList';
import { NoResultsState } from '../feedback/EmptyState';
import { SearchField } from '../forms/SearchField';
import { VirtualList } from '../lists/VirtualList';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContexts';

// Newer emoji show as empty boxes on phones that no longer get font updates.
const MAX_EMOJI_VERSION = 14;
const COLUMN_COUNT = 6;

export interface EmojiPickerSheetProps {
  onSelect: (emoji: string) => void;
  /** Adds a button that removes the current emoji. */
  onRemove?: () => void;
}

function listEmojis(groupIndex: number, searchInput: string): { id: string; name: string }[] {
  const terms = parseSearchTerms(searchInput);
  return EMOJI_GROUPS.filter((_, index) => terms.length > 0 || index === groupIndex)
    .flatMap<{ emoji: string; name: string; emoji_version: string }>(({ emojis }) => emojis)
    .filter(({ emoji, name, emoji_version: version }) => {
      const matchesName = terms.every((term) => name.toLowerCase().includes(term));
      return emoji === searchInput.trim() || (matchesName && Number(version) <= MAX_EMOJI_VERSION);
    })
    .map(({ emoji, name }) => ({ id: emoji, name }));
}

export function EmojiPickerSheet({ onSelect, onRemove }: EmojiPickerSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const [searchInput, setSearchInput] = useState('');
  const [groupIndex, setGroupIndex] = useState(0);
  const emojis = listEmojis(groupIndex, searchInput);
  const groupChips = EMOJI_GROUPS.map(({ name }, index) => ({
    id: name,
    label: name,
    isSelected: index === groupIndex,
    onPress: () => setGroupIndex(index),
  }));
  const selectEmoji = (emoji: string): void => {
    onSelect(emoji);
    closeSheet();
  };

  return (
    <Sheet
      isTall
      title="Choose an emoji"
      footer={
        onRemove && (
          <Button label="Remove emoji" variant="tonal" onPress={() => closeSheet(onRemove)} />
        )
      }
    >
      <Stack gap="xs" style={styles.filters}>
        <SearchField label="Search emoji" value={searchInput} onChangeText={setSearchInput} />
        {searchInput === '' && <ChipList chips={groupChips} />}
      </Stack>
      {emojis.length === 0 ? (
        <NoResultsState onClear={() => setSearchInput('')} />
      ) : (
        <VirtualList
          key={groupIndex}
          data={emojis}
          numColumns={COLUMN_COUNT}
          renderItem={({ item }) => (
            <Touchable
              role="button"
              aria-label={item.name}
              onPress={() => selectEmoji(item.id)}
              style={styles.cell}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {item.id}
              </Text>
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  cell: {
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  emoji: { fontSize: 28, lineHeight: 36 },
});
