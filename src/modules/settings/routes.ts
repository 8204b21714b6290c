import type { ScreenRegistry } from '@/lib/navigation';

import { AnnouncementFormScreen } from './screens/AnnouncementFormScreen';
import { AnnouncementsScreen } from './screens/AnnouncementsScreen';
import { ChangeNicknameScreen } from './screens/ChangeNicknameScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { LanguageScreen } from './screens/LanguageScreen';
import { LegalDocumentScreen } from './screens/LegalDocumentScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { RecoveryCodeScreen } from './screens/RecoveryCodeScreen';

export type SettingsRoutes = {
  AnnouncementForm: undefined;
  Announcements: undefined;
  ChangeNickname: undefined;
  DeleteAccount: undefined;
  Language: undefined;
  LegalDocument: { document: 'terms' | 'privacy' };
  Privacy: undefined;
  RecoveryCode: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {
  AnnouncementForm: () => AnnouncementFormScreen,
  Announcements: () => AnnouncementsScreen,
  ChangeNickname: () => ChangeNicknameScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Language: () => LanguageScreen,
  LegalDocument: () => LegalDocumentScreen,
  Privacy: () => PrivacyScreen,
  RecoveryCode: () => RecoveryCodeScreen,
};
