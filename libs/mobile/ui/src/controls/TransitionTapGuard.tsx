import { duration } from '@covey/design-tokens';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent for one transition after mounting, to intercept the rest of a double tap. */
export function TransitionTapGuard(): React.JSX.Element | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), duration.standard);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
