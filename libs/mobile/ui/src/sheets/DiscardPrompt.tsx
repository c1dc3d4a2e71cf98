import { Button } from '../controls/Button';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardPrompt({ onDiscard, onKeep }: DiscardPromptProps): React.JSX.Element {
  return (
    <>
      <Text role="alert" variant="bodySmall" weight="semibold">
        Discard what you typed?
      </Text>
      <Row gap="sm" isWrapping>
        <Button isFlexible label="Keep editing" variant="tonal" onPress={onKeep} />
        <Button isFlexible label="Discard" variant="destructive" onPress={onDiscard} />
      </Row>
    </>
  );
}
