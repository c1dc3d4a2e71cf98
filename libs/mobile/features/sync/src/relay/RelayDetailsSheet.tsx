import { Field, Sheet, Text } from '@covey/mobile/ui';
import { ConnectionTest } from './ConnectionTest';

export function RelayDetailsSheet({ relayUrl }: { relayUrl: string }): React.JSX.Element {
  return (
    <Sheet
      title="Relay"
      message="It passes encrypted changes between your devices. It sees their size, their time and your internet address, never their content."
    >
      <Field label="Address" hint="To use another relay, reset sync first.">
        <Text selectable>{relayUrl}</Text>
      </Field>
      <ConnectionTest address={relayUrl} />
    </Sheet>
  );
}
