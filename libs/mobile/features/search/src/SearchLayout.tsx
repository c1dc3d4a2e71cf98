import { parseSearchTerms } from '@covey/domain';
import { BackButton, Row, Screen, SearchField, spacing, Stack } from '@covey/mobile/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

// A search blocks the JavaScript thread, so it waits for a pause in typing.
const DEBOUNCE_DELAY_MS = 150;

export interface SearchResultsProps {
  /** Never empty. */
  terms: string[];
  onClear: () => void;
}

interface SearchLayoutProps {
  label: string;
  /** Shown until something is typed. */
  prompt: ReactNode;
  renderResults: (props: SearchResultsProps) => ReactNode;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function SearchLayout({
  label,
  prompt,
  renderResults,
}: SearchLayoutProps): React.JSX.Element {
  const [searchInput, setSearchInput] = useState('');
  const terms = parseSearchTerms(useDebouncedText(searchInput));

  return (
    <Screen
      header={
        <Row style={styles.header}>
          <BackButton hasLabel={false} />
          <Stack isFlexible>
            <SearchField
              autoFocus
              label={label}
              value={searchInput}
              onChangeText={setSearchInput}
            />
          </Stack>
        </Row>
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
        {terms.length === 0 ? prompt : renderResults({ terms, onClear: () => setSearchInput('') })}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { flex: 1 },
});
