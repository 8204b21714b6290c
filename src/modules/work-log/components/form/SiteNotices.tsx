import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { EntryFormControl } from '../../hooks/useEntryForm';
import { useOtherSiteEntries } from '../../hooks/useOtherSiteEntries';
import { findSocialInsuranceThresholds } from '../../services/notices';
import { SocialInsuranceNotice } from '../SocialInsuranceNotice';

interface SiteNoticesProps {
  control: EntryFormControl;
  entryId: string;
}

/** What adding a day at the form's site means: a second entry on one date, or an eighth day. */
export function SiteNotices({ control, entryId }: SiteNoticesProps): ReactNode {
  const { t } = useTranslation();
  const [date, site] = useWatch({ control, name: ['date', 'site'] });
  const otherEntries = useOtherSiteEntries(control, entryId);
  const isBelowThreshold = findSocialInsuranceThresholds(otherEntries).length === 0;

  return (
    <>
      {otherEntries.some((entry) => entry.date === date) && (
        <Notice message={t('workLog.form.duplicate')} />
      )}
      {isBelowThreshold && (
        <SocialInsuranceNotice monthEntries={[{ date, site }, ...otherEntries]} />
      )}
    </>
  );
}
