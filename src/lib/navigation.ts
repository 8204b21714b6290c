import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RootStackRoutes } from '@/navigation/routes';

export type { RootStackRoutes };

export type ScreenProps<Name extends keyof RootStackRoutes> = NativeStackScreenProps<
  RootStackRoutes,
  Name
>;

/** A module's screens by route name. Each function runs when its route is first opened. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof RootStackRoutes]: () => ComponentType<ScreenProps<Name>>;
};

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackRoutes>();
