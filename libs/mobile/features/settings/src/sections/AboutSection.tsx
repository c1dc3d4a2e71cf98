import { useAppNavigation, useDeviceServices } from '@covey/mobile/core';
import { ListCard, ListRow, Section } from '@covey/mobile/ui';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';

export function AboutSection(): React.JSX.Element {
  const navigation = useAppNavigation();
  const { appVersion } = useDeviceServices().deviceInfo;

  return (
    <Section title="About">
      <ListCard>
        <ListRow
          title="Covey is an organizer"
          subtitle="It is not a medical or counseling service, and gives no diagnosis, treatment or advice."
          icon={HeartHandshake}
        />
        <ListRow title="Version" value={appVersion} icon={Info} />
        <ListRow
          title="Open-source licenses"
          icon={Scale}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
    </Section>
  );
}
