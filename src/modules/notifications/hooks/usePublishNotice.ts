import { useConfirm } from '@/components/ui';
import { api, type IncentiveNoticeInput } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger, formatWon } from '@/lib/money';
import { useRegionNames } from '@/lib/regions';
import { useIdempotencyKey } from '@/lib/useIdempotencyKey';

import { describeValidDate } from '../services/describeNotification';

/**
 * Returns a function that shows how many members `notice` will reach and then publishes it.
 * It resolves to false if the operator cancels, and rejects if a request fails.
 */
export function usePublishNotice(): (notice: IncentiveNoticeInput) => Promise<boolean> {
  const translator = useTranslation();
  const confirm = useConfirm();
  const getRegionName = useRegionNames();
  const [getIncentiveReach] = api.endpoints.getIncentiveReach.useLazyQuery();
  const [publishIncentive] = api.endpoints.publishIncentive.useMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const { t, language } = translator;

  return async (notice) => {
    const { site, region, amountWon, validDate } = notice;
    const { memberCount } = await getIncentiveReach({ region, amountWon }).unwrap();
    const isConfirmed = await confirm({
      title: t('notifications.publish.reach', {
        count: memberCount,
        number: formatInteger(memberCount),
      }),
      message: [
        site,
        getRegionName(region),
        `${formatWon(amountWon, language)} · ${describeValidDate(validDate, translator)}`,
      ].join('\n'),
      confirmLabel: t('notifications.publish.confirm'),
    });
    if (!isConfirmed) return false;

    await publishIncentive({
      'Idempotency-Key': getIdempotencyKey(notice),
      incentiveNoticeInput: notice,
    }).unwrap();
    return true;
  };
}
