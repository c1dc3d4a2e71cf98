import { Button } from '../controls/Button';
import { useAnnouncement } from '../device/useAnnouncement';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const QUESTION = 'Discard your changes?';

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardPrompt({ onDiscard, onKeep }: DiscardPromptProps): React.JSX.Element {
  useAnnouncement(QUESTION);

  return (
    <>
      <Text role="alert" variant="bodySmall" weight="semibold">
        {QUESTION}
      </Text>
      <Row gap="sm" isWrapping>
        <Button isFlexible label="Keep editing" variant="tonal" onPress={onKeep} />
        <Button isFlexible label="Discard" variant="destructive" onPress={onDiscard} />
      </Row>
    </>
  );
}
