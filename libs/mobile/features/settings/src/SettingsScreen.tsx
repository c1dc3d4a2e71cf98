import { useAppNavigation } from '@covey/mobile/core';
import { ListCard, ListRow, Screen, ScrollContent, Section } from '@covey/mobile/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AboutSection } from './sections/AboutSection';
import { FeatureSection } from './sections/FeatureSection';
import { PrivacySection } from './sections/PrivacySection';
import { SystemSection } from './sections/SystemSection';
import { ThemeSection } from './sections/ThemeSection';

export function SettingsScreen(): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Screen title="Settings">
      <ScrollContent>
        <SystemSection />
        <FeatureSection />
        <ThemeSection />
        <PrivacySection />
        <AboutSection />
        <Section title="Start over">
          <ListCard>
            <ListRow
              title="Delete all data on this device"
              icon={TriangleAlert}
              variant="destructive"
              hasChevron
              onPress={() => navigation.navigate('DeleteAllData')}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
