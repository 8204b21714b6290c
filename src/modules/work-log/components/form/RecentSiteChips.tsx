import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup, Field, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { EntryForm } from '../../hooks/useEntryForm';
import { useStoredMonths } from '../../hooks/useStoredMonths';
import { applyLastEntry } from '../../services/entryFormValues';
import { getSiteKey, groupBySite } from '../../services/sites';

/** Stored months, not calendar months, so that the chips survive a winter without work. */
const RECENT_MONTH_COUNT = 3;
/** Bounds the work once another screen has loaded every month into the store. */
const RECENT_ENTRY_COUNT = 200;
const MAX_SITE_COUNT = 8;

/** Before the first entry there are no sites, and the reinstall warning is shown instead. */
export function RecentSiteChips({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation();
  const { entries, isLoading } = useStoredMonths(RECENT_MONTH_COUNT);
  const recentSites = useMemo(
    () => groupBySite(entries.slice(-RECENT_ENTRY_COUNT)).slice(0, MAX_SITE_COUNT),
    [entries],
  );
  const typedSiteKey = getSiteKey(useWatch({ control: form.control, name: 'site' }));

  function selectSite(siteKey: string): void {
    const lastEntry = recentSites.find((site) => site.siteKey === siteKey)?.entries[0];
    if (lastEntry) {
      form.reset(applyLastEntry(form.getValues(), lastEntry), { keepDefaultValues: true });
    }
  }

  if (recentSites.length === 0) {
    return !isLoading && <Notice tone="neutral" message={t('workLog.notices.reinstall')} />;
  }
  return (
    <Field label={t('workLog.form.recentSites')}>
      <ChipGroup
        scrollable
        label={t('workLog.form.recentSites')}
        options={recentSites.map(({ siteKey, site }) => ({ value: siteKey, label: site }))}
        value={typedSiteKey}
        onChange={selectSite}
      />
    </Field>
  );
}
