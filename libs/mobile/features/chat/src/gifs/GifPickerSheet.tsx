import { useDeviceServices, type Gif } from '@covey/mobile/core';
import {
  createStyles,
  EmptyState,
  Image,
  NoResultsState,
  radius,
  SearchField,
  Sheet,
  spacing,
  Spinner,
  Stack,
  Touchable,
  useCloseSheet,
  VirtualList,
} from '@covey/mobile/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImagePlay from 'lucide-react-native/icons/image-play';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGifSearch } from './useGifSearch';

export function GifPickerSheet({ onSelect }: { onSelect: (gif: Gif) => void }): React.JSX.Element {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const [searchInput, setSearchInput] = useState('');
  const [result, retrySearch] = useGifSearch(useDeviceServices().gifSearch, searchInput.trim());

  const selectGif = (gif: Gif): void => {
    onSelect(gif);
    closeSheet();
  };

  return (
    <Sheet isTall title="Choose a GIF">
      <Stack style={styles.search}>
        <SearchField
          autoFocus
          label="Search GIFs"
          value={searchInput}
          onChangeText={setSearchInput}
        />
      </Stack>
      {result.status === 'idle' && (
        <EmptyState
          icon={ImagePlay}
          title="Search for a GIF"
          message="What you type here goes to an outside provider."
        />
      )}
      {result.status === 'loading' && (
        <Stack style={styles.spinner}>
          <Spinner size={28} />
        </Stack>
      )}
      {result.status === 'unavailable' && (
        <EmptyState
          icon={CloudOff}
          title="GIFs unavailable"
          message="GIF search isn’t answering. The rest of chat works as usual."
          action={{ label: 'Retry', variant: 'tonal', onPress: retrySearch }}
        />
      )}
      {result.status === 'loaded' && result.gifs.length === 0 && (
        <NoResultsState onClear={() => setSearchInput('')} />
      )}
      {result.status === 'loaded' && result.gifs.length > 0 && (
        <VirtualList
          data={result.gifs}
          numColumns={2}
          contentContainerStyle={styles.grid}
          renderItem={({ item, index }) => (
            <Touchable
              role="button"
              aria-label={`GIF ${index + 1}`}
              onPress={() => selectGif(item)}
              style={styles.cell}
            >
              <Image uri={item.previewUrl} description="" style={StyleSheet.absoluteFill} />
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  spinner: { padding: spacing.xxl },
  grid: { paddingHorizontal: spacing.gutter - spacing.xs },
  cell: {
    height: 140,
    margin: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
