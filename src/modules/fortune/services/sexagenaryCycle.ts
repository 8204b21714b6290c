import {
  EARTHLY_BRANCHES,
  EARTHLY_BRANCHES_HANJA,
  HEAVENLY_STEMS,
  HEAVENLY_STEMS_HANJA,
  getBranchTenGod,
  getEarthlyBranchElement,
  getHeavenlyStemElement,
  getTenGod,
  type Pillar as LibraryPillar,
} from 'manseryeok';

import type { Language } from '@/lib/i18n';

/** Index into 甲乙丙丁戊己庚辛壬癸. */
type StemIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;
/** Index into 子丑寅卯辰巳午未申酉戌亥. */
export type BranchIndex = StemIndex | 10 | 11;

export interface Pillar {
  stemIndex: StemIndex;
  branchIndex: BranchIndex;
}

export const FIVE_ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type FiveElement = (typeof FIVE_ELEMENTS)[number];

const ELEMENT_BY_KOREAN_NAME = {
  목: 'wood',
  화: 'fire',
  토: 'earth',
  금: 'metal',
  수: 'water',
} as const;

const TEN_GOD_BY_KOREAN_NAME = {
  비견: 'companion',
  겁재: 'robWealth',
  식신: 'eatingGod',
  상관: 'hurtingOfficer',
  편재: 'indirectWealth',
  정재: 'directWealth',
  편관: 'indirectOfficer',
  정관: 'directOfficer',
  편인: 'indirectResource',
  정인: 'directResource',
} as const;

export type TenGod = (typeof TEN_GOD_BY_KOREAN_NAME)[keyof typeof TEN_GOD_BY_KOREAN_NAME];

const ROMANIZED_STEMS = [
  'Gap',
  'Eul',
  'Byeong',
  'Jeong',
  'Mu',
  'Gi',
  'Gyeong',
  'Sin',
  'Im',
  'Gye',
] as const;
const ROMANIZED_BRANCHES = [
  'Ja',
  'Chuk',
  'In',
  'Myo',
  'Jin',
  'Sa',
  'O',
  'Mi',
  'Sin',
  'Yu',
  'Sul',
  'Hae',
] as const;

/** One stem or branch, with its relation to a day master. */
export interface ChartCharacter {
  hanja: string;
  pronunciation: Record<Language, string>;
  element: FiveElement;
  tenGod: TenGod;
}

export interface PillarCharacters {
  stem: ChartCharacter;
  branch: ChartCharacter;
}

export function convertLibraryPillar({ heavenlyStem, earthlyBranch }: LibraryPillar): Pillar {
  return {
    stemIndex: HEAVENLY_STEMS.indexOf(heavenlyStem) as StemIndex,
    branchIndex: EARTHLY_BRANCHES.indexOf(earthlyBranch) as BranchIndex,
  };
}

export function formatPillarHanja({ stemIndex, branchIndex }: Pillar): string {
  return HEAVENLY_STEMS_HANJA[stemIndex] + EARTHLY_BRANCHES_HANJA[branchIndex];
}

/** Describes both characters of `pillar` relative to the day master, the stem of `dayPillar`. */
export function describePillar(pillar: Pillar, dayPillar: Pillar): PillarCharacters {
  const dayMaster = HEAVENLY_STEMS[dayPillar.stemIndex];
  const stem = HEAVENLY_STEMS[pillar.stemIndex];
  const branch = EARTHLY_BRANCHES[pillar.branchIndex];
  return {
    stem: {
      hanja: HEAVENLY_STEMS_HANJA[pillar.stemIndex],
      pronunciation: { ko: stem, en: ROMANIZED_STEMS[pillar.stemIndex] },
      element: ELEMENT_BY_KOREAN_NAME[getHeavenlyStemElement(stem)],
      tenGod: TEN_GOD_BY_KOREAN_NAME[getTenGod(dayMaster, stem)],
    },
    branch: {
      hanja: EARTHLY_BRANCHES_HANJA[pillar.branchIndex],
      pronunciation: { ko: branch, en: ROMANIZED_BRANCHES[pillar.branchIndex] },
      element: ELEMENT_BY_KOREAN_NAME[getEarthlyBranchElement(branch)],
      tenGod: TEN_GOD_BY_KOREAN_NAME[getBranchTenGod(dayMaster, branch)],
    },
  };
}

/** Returns a name such as `갑자(甲子)` or `Gap-Ja (甲子)`. */
export function formatPillarName({ stem, branch }: PillarCharacters, language: Language): string {
  const hanja = `(${stem.hanja}${branch.hanja})`;
  return language === 'ko'
    ? `${stem.pronunciation.ko}${branch.pronunciation.ko}${hanja}`
    : `${stem.pronunciation.en}-${branch.pronunciation.en} ${hanja}`;
}
