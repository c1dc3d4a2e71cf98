import { accentColors, ListCard, ListRow, type ListRowProps } from '@covey/mobile/ui';
import Ampersand from 'lucide-react-native/icons/ampersand';
import Bot from 'lucide-react-native/icons/bot';
import Box from 'lucide-react-native/icons/box';
import Octagon from 'lucide-react-native/icons/octagon';
import PackageOpen from 'lucide-react-native/icons/package-open';
import UsersRound from 'lucide-react-native/icons/users-round';

const SUPPORTED_APPS: ListRowProps[] = [
  {
    title: 'Simply Plural',
    subtitle: 'Your export, and the avatars ZIP',
    icon: UsersRound,
    iconColor: accentColors.amber,
  },
  {
    title: 'PluralKit',
    subtitle: 'The file from pk;export',
    icon: Bot,
    iconColor: accentColors.orange,
  },
  {
    title: 'PluralPort',
    subtitle: 'From Sheaf, Prism and others',
    icon: PackageOpen,
    iconColor: accentColors.emerald,
  },
  { title: 'Octocon', subtitle: 'The full export', icon: Octagon, iconColor: accentColors.violet },
  { title: 'Ampersand', subtitle: 'The JSON export', icon: Ampersand, iconColor: accentColors.sky },
  {
    title: 'Tupperbox',
    subtitle: 'The file from tul!export',
    icon: Box,
    iconColor: accentColors.indigo,
  },
];

export function SupportedAppList(): React.JSX.Element {
  return (
    <ListCard>
      {SUPPORTED_APPS.map((rowProps) => (
        <ListRow key={rowProps.title} {...rowProps} />
      ))}
    </ListCard>
  );
}
