import { groupBy, type NonEmptyArray } from './collections';
import { sortNewestFirst, type WorkEntry } from './workEntry';

export interface SiteEntries {
  siteKey: string;
  /** The spelling of the newest entry. */
  site: string;
  /** Newest first. */
  entries: NonEmptyArray<WorkEntry>;
}

/** Returns the identity of a site name, which ignores spacing, letter case and character width. */
export function getSiteKey(site: string): string {
  return site.normalize('NFKC').toLowerCase().replace(/\s/g, '');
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
