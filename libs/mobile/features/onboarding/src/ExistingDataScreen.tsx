import { useAppNavigation } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow } from '@covey/mobile/ui';
import Archive from 'lucide-react-native/icons/archive';
import Import from 'lucide-react-native/icons/import';
import QrCode from 'lucide-react-native/icons/qr-code';
import { SetupStep } from './SetupStep';

const DATA_SOURCES = [
  {
    routeName: 'JoinSync',
    title: 'Join another device',
    subtitle: 'Scan the code from a device that has Covey',
    icon: QrCode,
    iconColor: accentColors.violet,
  },
  {
    routeName: 'RestoreBackup',
    title: 'Restore a backup',
    subtitle: 'Open a Covey backup with its passphrase',
    icon: Archive,
    iconColor: accentColors.sky,
  },
  {
    routeName: 'Import',
    title: 'Import from another app',
    subtitle: 'Simply Plural, PluralKit, Octocon and more',
    icon: Import,
    iconColor: accentColors.emerald,
  },
] as const;

export function ExistingDataScreen(): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <SetupStep title="Bring it with you" message="Where is your data now?">
      <ListCard>
        {DATA_SOURCES.map(({ routeName, ...rowProps }) => (
          <ListRow
            key={routeName}
            {...rowProps}
            variant="strong"
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </SetupStep>
  );
}
