import { groupBy, type NonEmptyArray } from './collections';
import { sortNewestFirst, type WorkEntry } from './workEntry';

export interface SiteEntries {
  siteKey: string;
  /** The spelling of the newest entry. */
  site: string;
  /** Newest first. */
  entries: NonEmptyArray<WorkEntry>;
}

// NFKC has already expanded ㈜ to (주). 유 and 유한회사 mark a limited company.
const COMPANY_FORM = /\([주유]\)|^주\)|주식회사|유한회사/g;
const SPACING = /[\s\p{Cf}]/gu;
// U+119E is the NFKC form of ㆍ, which Korean keypads offer as a middle dot.
const PUNCTUATION = /[\p{P}\u119E]/gu;

/**
 * Returns the key that all spellings of `site` share. As on site pages, spacing, letter case,
 * character width, punctuation and the company form do not affect it.
 */
export function getSiteKey(site: string): string {
  const compactName = site.normalize('NFKC').toLowerCase().replace(SPACING, '');
  return compactName.replace(COMPANY_FORM, '').replace(PUNCTUATION, '') || compactName;
}

/** Groups `entries` by site, with the most recently worked site first. */
export function groupBySite(entries: readonly WorkEntry[]): SiteEntries[] {
  const groups = groupBy(sortNewestFirst(entries), (entry) => getSiteKey(entry.site));
  return Array.from(groups, ([siteKey, siteEntries]) => ({
    siteKey,
    site: siteEntries[0].site,
    entries: siteEntries,
  }));
}

/** Returns those of `entries` that are at the site of `entry`, except `entry` itself. */
export function listOtherSiteEntries(
  entries: readonly WorkEntry[],
  entry: Pick<WorkEntry, 'id' | 'site'>,
): WorkEntry[] {
  const siteKey = getSiteKey(entry.site);
  return entries.filter(({ id, site }) => id !== entry.id && getSiteKey(site) === siteKey);
}
