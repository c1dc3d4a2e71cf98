import { Logo, Stack } from '@covey/mobile/ui';
import { StandaloneScreen } from './StandaloneScreen';

export function LaunchScreen(): React.JSX.Element {
  return (
    <StandaloneScreen>
      <Stack isFlexible align="center" justify="center">
        <Logo size={96} />
      </Stack>
    </StandaloneScreen>
  );
}
