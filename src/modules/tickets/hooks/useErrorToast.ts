import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

/** Returns a function that explains a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { describeError } = useTranslation();
  const showToast = useToast();
  return (error) => showToast({ message: describeError(error) });
}
