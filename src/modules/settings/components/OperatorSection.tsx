import type { ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { QueryView } from '@/components/QueryView';
import { AppText, Card, KeyValueRow, SectionHeading } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

const FIELDS = ['name', 'contact', 'filingNumber'] as const;

export function OperatorSection(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(api.endpoints.getOperatorInfo, undefined, { isCached: true });

  return (
    <>
      <SectionHeading title={t('settings.operator.title')} />
      <Card testID="operator-info">
        <QueryView query={query} compact>
          {(operator) => (
            <>
              {FIELDS.map((field) =>
                operator[field] ? (
                  <KeyValueRow
                    key={field}
                    label={t(`settings.operator.${field}`)}
                    value={operator[field]}
                  />
                ) : null,
              )}
              {operator.contact ? (
                <CopyButton text={operator.contact} label={t('settings.operator.copyContact')} />
              ) : null}
              <AppText variant="bodySmall" color="textSecondary">
                {t(
                  operator.contact
                    ? 'settings.operator.contactHint'
                    : 'settings.operator.noContact',
                )}
              </AppText>
            </>
          )}
        </QueryView>
      </Card>
    </>
  );
}
