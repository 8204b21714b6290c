import { openBrowserAsync } from 'expo-web-browser';

import { useTranslation } from '@/lib/i18n';

import { useToast } from './ui';

/** Returns a function that opens `url` in the in-app browser and reports a failure. */
export function useOpenPage(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    openBrowserAsync(url).catch(() => showToast({ message: t('common.openPageFailed') }));
  };
}
