import { useNavigation } from '@react-navigation/native';

import type { RootStackRoutes } from '@/lib/navigation';
import { useRequireMember } from '@/modules/auth';

/** Returns a function that opens the composer, after sign-in if the caller is a visitor. */
export function useOpenComposer(): (params: RootStackRoutes['Composer']) => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (params) => requireMember(() => navigation.navigate('Composer', params));
}
