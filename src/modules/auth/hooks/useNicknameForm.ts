import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getRefusedFields, toApiError } from '@/lib/api';
import { type Translate, useTranslation } from '@/lib/i18n';
import { hasLengthBetween, normalizeText } from '@/lib/text';
import { useSingleFlight } from '@/lib/useSingleFlight';

export interface NicknameValues {
  nickname: string;
}

interface NicknameForm {
  control: Control<NicknameValues>;
  isSubmitting: boolean;
  submit(): Promise<void>;
}

export function createNicknameSchema(t: Translate): z.ZodType<NicknameValues, NicknameValues> {
  return z.object({
    nickname: z
      .string()
      .overwrite(normalizeText)
      .refine((nickname) => hasLengthBetween(nickname, 2, 12), t('auth.nickname.lengthError'))
      .regex(/^[\p{L}\p{M}\p{N}_]+$/u, t('auth.nickname.characterError')),
  });
}

/** Returns a function that explains why the server refused a nickname. */
export function useNicknameErrorMessage(): (error: unknown) => string {
  const { t, describeError } = useTranslation();
  return (error) =>
    toApiError(error).code === 'validation_failed' &&
    getRefusedFields(error, ['nickname']).length > 0
      ? t('auth.nickname.notAllowed')
      : describeError(error);
}

/** A form for `<NicknameField>`. A rejection of `saveNickname` is shown at the field. */
export function useNicknameForm(
  saveNickname: (nickname: string) => Promise<void>,
  initialNickname: string = '',
): NicknameForm {
  const { t } = useTranslation();
  const getErrorMessage = useNicknameErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm<NicknameValues>({
    defaultValues: { nickname: initialNickname },
    resolver: zodResolver(createNicknameSchema(t)),
  });

  const submit = useSingleFlight(
    handleSubmit(({ nickname }) =>
      saveNickname(nickname).catch((error: unknown) =>
        setError('nickname', { message: getErrorMessage(error) }),
      ),
    ),
  );

  return { control, isSubmitting: formState.isSubmitting, submit };
}
