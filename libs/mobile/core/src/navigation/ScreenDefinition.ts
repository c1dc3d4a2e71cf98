import type { MemberTermForms } from '@covey/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { createRequiredContext } from '../createRequiredContext';
import type { RouteName, RouteParams } from './RouteParams';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** `tab` keeps the tab bar, `fullScreen` covers it, and `modal` slides up over it. */
  presentation: 'tab' | 'fullScreen' | 'modal';
  /** What the back button of the next screen says. Defaults to "Back". */
  backLabel?: string | ((memberTerm: MemberTermForms) => string);
}

/** What a feature exports so that the shell can register its screens. */
export type ScreenDefinitions = { [Name in RouteName]?: ScreenDefinition<Name> };

export const [ScreenDefinitionsContext, useScreenDefinitions] =
  createRequiredContext<ScreenDefinitions>('ScreenDefinitionsContext');
