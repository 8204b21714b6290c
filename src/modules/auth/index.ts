export { CredentialsCard } from './components/CredentialsCard';
export { MemberOnly } from './components/MemberOnly';
export { NicknameField } from './components/NicknameField';
export { SignInProvider, useRequireMember, useSignInFlow } from './components/SignInProvider';
export { useNicknameForm } from './hooks/useNicknameForm';
export { type AuthRoutes, authScreens } from './routes';
