import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/lib/i18n';

import { Button } from './ui';

interface CopyButtonProps {
  text: string;
  label?: string;
  testID?: string;
}

export function CopyButton({ text, label, testID }: CopyButtonProps): ReactNode {
  const { t } = useTranslation();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    setCopiedText(text);
  }

  return (
    <Button
      variant="outline"
      icon={isCopied ? Check : Copy}
      label={isCopied ? t('common.copied') : (label ?? t('common.copy'))}
      onPress={copyText}
      testID={testID}
    />
  );
}
