import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TextField } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import {
  createNicknameSchema,
  type NicknameValues,
  useNicknameErrorMessage,
} from '../hooks/useNicknameForm';

interface NicknameFieldProps {
  control: Control<NicknameValues>;
  /** Keeps a nickname from counting as in use after its registration's response was dropped. */
  registrationKey?: string;
}

/** A nickname input that asks the server, while the member types, whether the nickname is free. */
export function NicknameField({ control, registrationKey }: NicknameFieldProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useNicknameErrorMessage();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'nickname' });

  const isTyping = useDebouncedValue(value) !== value;
  const validValues = createNicknameSchema(t).safeParse({ nickname: value }).data;
  const { data, error } = useServerQuery(
    api.endpoints.checkNickname,
    validValues && fieldState.isDirty && !isTyping
      ? { ...validValues, 'Idempotency-Key': registrationKey }
      : skipToken,
  );

  function getAvailabilityError(): string | undefined {
    if (error?.status === 422) return getErrorMessage(error);
    return data?.isAvailable === false ? t('auth.apiErrors.nickname_in_use') : undefined;
  }

  return (
    <TextField
      ref={ref}
      label={t('auth.nickname.label')}
      value={value}
      onChangeText={onChange}
      hint={t(data?.isAvailable ? 'auth.nickname.available' : 'auth.nickname.hint')}
      error={fieldState.error?.message ?? getAvailabilityError()}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      testID="nickname-input"
    />
  );
}
