import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';

import { navigationRef } from '@/lib/navigation';
import { useAppSelector } from '@/lib/redux';
import { selectHasFinishedOnboarding, useMemberRefresh } from '@/lib/session';
import { SignInProvider } from '@/modules/auth';
import { NotificationListener } from '@/modules/notifications';
import { colors } from '@/theme';

import { rootScreens, type RootStackRoutes } from './routes';

const Stack = createNativeStackNavigator<RootStackRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.surface,
    border: colors.border,
    notification: colors.error,
  },
};

export function RootNavigator(): ReactNode {
  const hasFinishedOnboarding = useAppSelector(selectHasFinishedOnboarding);
  const [isReady, setIsReady] = useState(false);
  useMemberRefresh();

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} onReady={() => setIsReady(true)}>
      <SignInProvider>
        <Stack.Navigator
          initialRouteName={hasFinishedOnboarding ? 'Tabs' : 'AgeGate'}
          screenOptions={{ headerShown: false }}
        >
          {Object.entries(rootScreens).map(([name, getComponent]) => (
            <Stack.Screen
              key={name}
              name={name as keyof RootStackRoutes}
              getComponent={getComponent as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        {isReady && <NotificationListener />}
      </SignInProvider>
    </NavigationContainer>
  );
}
