import UserCog from 'lucide-react-native/icons/user-cog';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Sheet, Touchable, useToast } from '@/components/ui';
import { useLoginMemberMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';
import { onboardingFinished, sessionRevoked, startSession } from '@/lib/session';
import { colors, iconSizes, radii, sizes } from '@/theme';

import testLogins from './testLogins.json';

/** A handle on the left edge that switches between the seeded accounts and a visitor. */
export function TestLoginPicker(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { describeError } = useTranslation();
  const [loginMember] = useLoginMemberMutation();
  const [isOpen, setIsOpen] = useState(false);

  function showTabs(): void {
    setIsOpen(false);
    navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
  }

  async function signIn(nickname: string, recoveryCode: string): Promise<void> {
    const { data, error } = await loginMember({ loginInput: { nickname, recoveryCode } });
    if (data) await dispatch(startSession(data));
    else showToast({ message: describeError(error) });
    showTabs();
  }

  function becomeVisitor(): void {
    dispatch(sessionRevoked());
    dispatch(onboardingFinished());
    showTabs();
  }

  return (
    <>
      <Touchable
        aria-label="Test logins"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
        testID="test-login-handle"
      >
        <UserCog size={iconSizes.xs} color={colors.onPrimary} />
      </Touchable>
      <Sheet visible={isOpen} title="Test logins" onClose={() => setIsOpen(false)}>
        {testLogins.map(({ kind, nickname, recoveryCode }) => (
          <ListRow
            key={kind}
            title={kind}
            subtitle={nickname}
            onPress={() => signIn(nickname, recoveryCode)}
            testID={`test-login-${kind}`}
          />
        ))}
        <ListRow title="visitor" onPress={becomeVisitor} testID="test-login-visitor" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: 18,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.textSecondary,
  },
});
