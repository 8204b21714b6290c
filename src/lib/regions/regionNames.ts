import type { Region } from '@/lib/api';
import type { Language } from '@/lib/i18n';

export function getShortRegionName(region: Region, language: Language): string {
  return language === 'ko' ? region.name : region.nameEn;
}

/** Returns the name of `region` together with its province. */
export function getFullRegionName(region: Region, language: Language): string {
  return language === 'ko' ? region.fullName : region.fullNameEn;
}
