import { useAppNavigation } from '@covey/mobile/core';
import {
  accentColors,
  Button,
  Divider,
  IconTile,
  Logo,
  Row,
  Screen,
  ScrollContent,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';

const PRIVACY_POINTS = [
  {
    icon: Smartphone,
    color: accentColors.violet,
    title: 'Stays on this device',
    message: 'No account and no sign-up. Nothing leaves your phone unless you choose.',
  },
  {
    icon: KeyRound,
    color: accentColors.sky,
    title: 'Only you hold the keys',
    message: 'We can’t read or recover your data, so keep a backup in case you lose this phone.',
  },
  {
    icon: EyeOff,
    color: accentColors.emerald,
    title: 'No ads, no trackers',
    message: 'No analytics of any kind.',
  },
];

export function WelcomeScreen(): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Screen
      footer={
        <>
          <Divider />
          <Text
            variant="caption"
            tone="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.scopeNote}
          >
            Covey is an organizer, not a medical or counseling service. It gives no diagnosis,
            treatment or advice.
          </Text>
          <Button label="Get started" onPress={() => navigation.navigate('SystemSetup')} />
          <Button
            label="We already have data"
            variant="text"
            onPress={() => navigation.navigate('ExistingData')}
          />
        </>
      }
    >
      <ScrollContent>
        <Stack gap="xl" style={styles.content}>
          <Logo />
          <Stack gap="sm">
            <Text role="heading" variant="display">
              One place for{'\n'}all of you
            </Text>
            <Text tone="textSecondary">
              Covey helps your system keep track of who’s here, talk to each other and share the
              day.
            </Text>
          </Stack>
          <Stack gap="lg">
            {PRIVACY_POINTS.map(({ title, message, ...tileProps }) => (
              <Row key={title} gap="md" align="flex-start">
                <IconTile {...tileProps} size={44} />
                <Stack isFlexible>
                  <Text weight="semibold">{title}</Text>
                  <Text variant="bodySmall" tone="textSecondary">
                    {message}
                  </Text>
                </Stack>
              </Row>
            ))}
          </Stack>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  scopeNote: { paddingVertical: spacing.sm },
});
