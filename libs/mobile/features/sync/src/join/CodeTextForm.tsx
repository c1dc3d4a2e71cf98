import { useDeviceServices } from '@covey/mobile/core';
import { Button, Row, ScrollContent, TextField, typography, useAction } from '@covey/mobile/ui';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCodeParser, type CodeInputProps } from './useCodeParser';

export function CodeTextForm({ onCode }: CodeInputProps): React.JSX.Element {
  const { clipboard } = useDeviceServices();
  const [text, setText] = useState('');
  const { submitText, errorMessage, clearError } = useCodeParser((code) => {
    // The code holds the group key, so it must not stay in the clipboard.
    clipboard.setText('');
    onCode(code);
  });
  const changeText = (newText: string): void => {
    setText(newText);
    clearError();
  };
  const [pasteText] = useAction(async () => changeText(await clipboard.getText()));

  return (
    <ScrollContent gap="lg">
      <TextField
        label="Pairing code"
        hint="On the other device, open Sync and choose Pair another device."
        placeholder="covey1:…"
        value={text}
        error={errorMessage}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={changeText}
        style={styles.input}
      />
      <Row gap="sm" isWrapping>
        <Button
          label="Paste"
          variant="secondary"
          icon={ClipboardPaste}
          isFlexible
          onPress={pasteText}
        />
        <Button label="Join" isFlexible onPress={() => submitText(text)} />
      </Row>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ input: { ...typography.bodySmall, minHeight: 160 } });
