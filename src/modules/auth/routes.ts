import type { ScreenRegistry } from '@/lib/navigation';

import { AgeGateScreen } from './screens/AgeGateScreen';
import { ChooseNicknameScreen } from './screens/ChooseNicknameScreen';
import { SaveRecoveryCodeScreen } from './screens/SaveRecoveryCodeScreen';
import { SignInScreen } from './screens/SignInScreen';
import { TermsConsentScreen } from './screens/TermsConsentScreen';
import type { AgeDeclaration } from './services/ageGate';

export type AuthRoutes = {
  AgeGate: undefined;
  TermsConsent: AgeDeclaration;
  ChooseNickname: AgeDeclaration;
  SaveRecoveryCode: undefined;
  SignIn: undefined;
};

export const authScreens: ScreenRegistry<AuthRoutes> = {
  AgeGate: () => AgeGateScreen,
  TermsConsent: () => TermsConsentScreen,
  ChooseNickname: () => ChooseNicknameScreen,
  SaveRecoveryCode: () => SaveRecoveryCodeScreen,
  SignIn: () => SignInScreen,
};
