import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, SpreadRow } from '@/components/ui';
import type { Job } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { colors, iconSizes, spacing } from '@/theme';

import { formatJobLocation, formatJobPay } from '../services/formatJob';

interface JobCardProps {
  job: Job;
  onPress: (job: Job) => void;
}

export const JobCard = memo(function JobCard({ job, onPress }: JobCardProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;

  return (
    <Card onPress={() => onPress(job)} testID="job-card">
      <View>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {job.title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {job.company}
        </AppText>
      </View>
      <SpreadRow>
        <AppText weight="bold" color={job.payMinWon === null ? 'textSecondary' : 'primary'}>
          {formatJobPay(job, translator)}
        </AppText>
        <View style={styles.location}>
          <MapPin size={iconSizes.xs} color={colors.textSecondary} />
          <AppText variant="bodySmall" style={styles.locationText}>
            {formatJobLocation(job, translator)}
          </AppText>
        </View>
      </SpreadRow>
      <SpreadRow>
        <Badge label={t(`common.industries.${job.industry}`)} />
        <AppText variant="caption" color="textSecondary">
          {t(`jobs.providers.${job.provider}`)} ·{' '}
          {formatKoreaTime(job.postedAt, 'monthDay', language)}
        </AppText>
      </SpreadRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  locationText: { flexShrink: 1 },
});
