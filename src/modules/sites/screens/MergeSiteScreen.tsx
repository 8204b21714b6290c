import { type ReactNode, useState } from 'react';

import { KeywordField } from '@/components/KeywordField';
import { DetailScreen, LoadingState, Notice, useConfirm, useToast } from '@/components/ui';
import { api, type Site, useMergeSiteMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';

import { SiteList } from '../components/SiteList';

export function MergeSiteScreen({ navigation, route }: ScreenProps<'MergeSite'>): ReactNode {
  const { t, describeError } = useTranslation();
  const { siteId, siteName } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [keyword, setKeyword] = useState('');
  const [mergeSite, { error, isLoading }] = useMergeSiteMutation();

  async function mergeInto(target: Site): Promise<void> {
    if (isLoading) return;
    const isConfirmed = await confirm({
      title: t('sites.merge.confirmTitle'),
      message: t('sites.merge.confirmMessage', { source: siteName, target: target.name }),
      confirmLabel: t('sites.merge.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;

    const result = await mergeSite({ siteId, siteMerge: { targetSiteId: target.id } });
    if (result.error) return;
    dispatch(api.util.invalidateTags(['posts']));
    showToast({ message: t('sites.merge.done') });
    // The previous screen refetches `siteId`, which the server now resolves to the target.
    if (navigation.isFocused()) navigation.goBack();
  }

  const toolbar = (
    <>
      <KeywordField placeholder={t('sites.merge.placeholder')} onChangeKeyword={setKeyword} />
      {isLoading && <LoadingState compact />}
      {error && <Notice tone="error" message={describeError(error)} />}
    </>
  );

  return (
    <DetailScreen title={t('sites.merge.title')} toolbar={toolbar}>
      <SiteList
        filter={{ q: keyword }}
        excludedSiteId={siteId}
        heading={t('sites.merge.instruction', { source: siteName })}
        onSelect={mergeInto}
      />
    </DetailScreen>
  );
}
