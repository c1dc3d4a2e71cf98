import { useAppNavigation, useDeviceServices } from '@covey/mobile/core';
import {
  Button,
  Card,
  Illustration,
  ListCard,
  ListRow,
  ScrollContent,
  Section,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { StyleSheet } from 'react-native';
import { formatRelayAddress } from '../relay/formatRelayAddress';
import { useChosenRelayUrl } from '../relay/useChosenRelayUrl';

function RelayChoiceRow(): React.JSX.Element {
  const navigation = useAppNavigation();
  const { defaultRelayUrl } = useDeviceServices().buildSettings;
  const relayUrl = useChosenRelayUrl();
  const isDefault = relayUrl !== null && relayUrl === defaultRelayUrl;
  const address = relayUrl === null ? 'Not set yet' : formatRelayAddress(relayUrl);

  return (
    <ListRow
      title="Custom relay"
      subtitle={isDefault ? `Using the default, ${address}` : address}
      icon={Server}
      hasChevron
      onPress={() => navigation.navigate('RelayForm', { enablesSync: false })}
    />
  );
}

/** The Sync screen while this device is in no group. */
export function SyncIntroduction({ onEnable }: { onEnable: () => void }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <ScrollContent>
      <Stack gap="lg" style={styles.summary}>
        <Illustration icon={LockKeyhole} sideIcons={[Smartphone, Tablet]} />
        <Stack gap="xs">
          <Text role="heading" variant="title" align="center">
            Sync is off
          </Text>
          <Text variant="bodySmall" tone="textSecondary" align="center">
            Keep your own devices in step, with no account. Everything is encrypted before it leaves
            this device, and only you hold the keys.
          </Text>
        </Stack>
      </Stack>
      <Stack gap="sm">
        <Button label="Enable sync" onPress={onEnable} />
        <Button
          label="Join existing"
          variant="secondary"
          icon={ScanLine}
          onPress={() => navigation.navigate('JoinSync')}
        />
      </Stack>
      <Section title="Paired devices" detail={0}>
        <Card>
          <Text variant="bodySmall" tone="textSecondary">
            None yet. Enable sync on one device, then join it from the others.
          </Text>
        </Card>
      </Section>
      <Section title="Relay">
        <ListCard>
          <RelayChoiceRow />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.md } });
