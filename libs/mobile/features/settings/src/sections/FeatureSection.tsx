import type { SystemFeature } from '@covey/domain';
import { useDeviceSetting, useIsFeatureEnabled, useLiveQuery } from '@covey/mobile/core';
import { ListCard, Section, SwitchRow, useCommand, useConfirmation } from '@covey/mobile/ui';
import { getSyncState, setFeatureEnabled } from '@covey/storage';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Vote from 'lucide-react-native/icons/vote';

const GIF_NOTICE = {
  title: 'Turn on GIFs?',
  message:
    'The words you search for go to an outside provider. It also sees this phone’s internet address and which GIFs are loaded. Your messages and names are never sent.',
  confirmLabel: 'Turn on GIFs',
  cancelLabel: 'Not now',
};

interface SystemFeatureRowProps {
  feature: SystemFeature;
  title: string;
  icon: LucideIcon;
}

function SystemFeatureRow({ feature, ...rowProps }: SystemFeatureRowProps): React.JSX.Element {
  const runCommand = useCommand();
  const isEnabled = useIsFeatureEnabled(feature);

  return (
    <SwitchRow
      {...rowProps}
      subtitle={isEnabled ? null : 'Hidden. Nothing is deleted.'}
      isChecked={isEnabled}
      onChange={(isChecked) => runCommand((store) => setFeatureEnabled(store, feature, isChecked))}
    />
  );
}

function SyncFeatureRow(): React.JSX.Element {
  const [isEnabled, setIsEnabled] = useDeviceSetting('isSyncFeatureEnabled');
  const enabledSubtitle =
    useLiveQuery(getSyncState) === null ? 'Not set up. Nothing is sent.' : null;

  return (
    <SwitchRow
      title="Sync"
      subtitle={isEnabled ? enabledSubtitle : 'Nothing is sent or received.'}
      icon={RefreshCw}
      isChecked={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

function GifFeatureRow(): React.JSX.Element {
  const requestConfirmation = useConfirmation();
  const [isEnabled, setIsEnabled] = useDeviceSetting('isGifSearchEnabled');

  return (
    <SwitchRow
      title="GIFs in chat"
      subtitle="Searches go to an outside provider"
      icon={ImagePlay}
      isChecked={isEnabled}
      onChange={async (isChecked) =>
        setIsEnabled(isChecked && (await requestConfirmation(GIF_NOTICE)))
      }
    />
  );
}

export function FeatureSection(): React.JSX.Element {
  return (
    <Section title="Features">
      <ListCard>
        <SystemFeatureRow feature="habits" title="Habits" icon={CircleCheck} />
        <SystemFeatureRow feature="sleep" title="Sleep" icon={Moon} />
        <SystemFeatureRow feature="polls" title="Polls" icon={Vote} />
        <SyncFeatureRow />
        <GifFeatureRow />
      </ListCard>
    </Section>
  );
}
