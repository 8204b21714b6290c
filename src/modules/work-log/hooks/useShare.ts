import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePlatform, type FileService } from '@/platform';

/** Returns the share sheet's functions, which report a failure in a toast instead of rejecting. */
export function useShare(): Pick<FileService, 'shareText' | 'shareFile'> {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const showToast = useToast();

  function reportFailure(): void {
    showToast({ message: t('workLog.errors.shareFailed') });
  }

  return {
    shareText: (text) => files.shareText(text).catch(reportFailure),
    shareFile: (file) => files.shareFile(file).catch(reportFailure),
  };
}
