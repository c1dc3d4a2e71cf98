import { countCharacters, MAX_MESSAGE_LENGTH } from '@covey/domain';
import { formatNumber } from '@covey/mobile/core';
import { Text } from '@covey/mobile/ui';

const COUNTER_MIN_LENGTH = 0.9 * MAX_MESSAGE_LENGTH;

export function CharacterCounter({ text }: { text: string }): React.JSX.Element | null {
  const characterCount = countCharacters(text);
  if (characterCount < COUNTER_MIN_LENGTH) return null;
  return (
    <Text
      variant="caption"
      align="right"
      tone={characterCount > MAX_MESSAGE_LENGTH ? 'error' : 'textSecondary'}
    >
      {formatNumber(characterCount)}/{formatNumber(MAX_MESSAGE_LENGTH)}
    </Text>
  );
}
