import { useLiveQuery } from '@covey/mobile/core';
import { ListCard, ListRow, ScrollContent, Section, spacing, useOpenSheet } from '@covey/mobile/ui';
import { listPairedDevices, type SyncState } from '@covey/storage';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { formatRelayAddress } from '../relay/formatRelayAddress';
import { RelayDetailsSheet } from '../relay/RelayDetailsSheet';
import { SyncProblemNotice } from '../status/SyncProblemNotice';
import { SyncStatusCard } from '../status/SyncStatusCard';
import { useSyncStatus } from '../SyncProvider';
import { PairedDeviceRow } from './PairedDeviceRow';
import type { SyncActions } from './useSyncActions';

interface SyncGroupOverviewProps {
  syncState: SyncState;
  actions: SyncActions;
}

export function SyncGroupOverview({
  syncState: { relayUrl, lastSyncedAt },
  actions,
}: SyncGroupOverviewProps): React.JSX.Element {
  const devices = useLiveQuery(listPairedDevices);
  const status = useSyncStatus();
  const openSheet = useOpenSheet();

  return (
    <ScrollContent>
      <SyncStatusCard lastSyncedAt={lastSyncedAt} />
      <SyncProblemNotice onReset={actions.resetSync} />
      <Section title="Paired devices" detail={devices.length}>
        <ListCard>
          {devices.map((device) => (
            <PairedDeviceRow
              key={device.id}
              device={device}
              onRemove={() => actions.removeDevice(device.name)}
            />
          ))}
          {status.name !== 'error' && (
            <ListRow
              title="Pair another device"
              variant="action"
              icon={QrCode}
              onPress={actions.pairDevice}
            />
          )}
        </ListCard>
      </Section>
      <Section title="Relay">
        <ListCard>
          <ListRow
            title={formatRelayAddress(relayUrl)}
            subtitle="Holds encrypted data it can’t read"
            icon={Server}
            hasChevron
            onPress={() => openSheet(<RelayDetailsSheet relayUrl={relayUrl} />)}
          />
        </ListCard>
      </Section>
      <View style={styles.resetActions}>
        <ListCard>
          <ListRow
            title="Reset sync"
            subtitle="Everything on this device stays"
            icon={RotateCcw}
            onPress={actions.resetSync}
          />
          <ListRow
            title="Delete my relay data"
            variant="destructive"
            icon={Trash}
            onPress={actions.deleteRelayData}
          />
        </ListCard>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ resetActions: { paddingTop: spacing.sm } });
