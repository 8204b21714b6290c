import type { ReactNode } from 'react';

import { AppText, Card, DetailScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import type { ScreenProps } from '@/lib/navigation';

import { OperatorSection } from '../components/OperatorSection';
import { ParagraphList } from '../components/ParagraphList';
import { EFFECTIVE_DATE, LEGAL_DOCUMENTS } from '../documents';

const TITLE_KEYS = {
  terms: 'auth.terms.termsOfService',
  privacy: 'auth.terms.privacyPolicy',
} as const;

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactNode {
  const { t, language } = useTranslation();
  const { document } = route.params;

  return (
    <DetailScreen title={t(TITLE_KEYS[document])} scrollable>
      <AppText variant="bodySmall" color="textSecondary">
        {t('settings.effectiveDate', { date: formatKoreaTime(EFFECTIVE_DATE, 'date', language) })}
      </AppText>
      {LEGAL_DOCUMENTS[document][language].map(({ heading, paragraphs }, index) => (
        <Card key={heading}>
          <AppText role="heading" variant="heading">
            {index + 1}. {heading}
          </AppText>
          <ParagraphList paragraphs={paragraphs} />
        </Card>
      ))}
      <OperatorSection />
    </DetailScreen>
  );
}
