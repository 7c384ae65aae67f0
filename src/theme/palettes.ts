import type { BuiltinKey } from '@/domain/meanings';

const lightMeaningColors: Record<BuiltinKey | 'custom', string> = {
  hungry: '#A04400',
  wants_water: '#00659A',
  wants_attention: '#B41C5D',
  greeting: '#1A6F2F',
  wants_to_go_out: '#006C67',
  angry: '#BB161C',
  unwell: '#596700',
  scared: '#8632B8',
  sleepy: '#4846C4',
  hunting_excitement: '#7C5B00',
  custom: '#735A3C',
};

export const lightPalette = {
  page: '#FFFFFF',
  groupedPage: '#F2F2F7',
  /** Cards, dialogs and the capture screens. */
  card: '#FFFFFF',
  /** Behind a waveform or a field, on a page and on a card. */
  pageInset: '#F2F2F7',
  cardInset: '#F2F2F7',
  /** Controls, on a page and on a card. */
  pageFill: '#ECECF0',
  cardFill: '#ECECF0',
  headerButton: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  text: '#000000',
  secondaryText: '#636366',
  accent: '#0062CC',
  /** Text and icons on the accent, a meaning's color or another filled color. */
  onFilled: '#FFFFFF',
  record: '#FF3B30',
  recordRing: '#FFFFFF',
  destructive: '#C9001A',
  unplayed: '#86868B',
  separator: '#D8D8DC',
  trimFrame: '#FFCC00',
  trimOutline: '#A87900',
  trimGrip: '#4D3D00',
  backdrop: '#00000066',
  meanings: lightMeaningColors,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#000000',
  groupedPage: '#000000',
  card: '#1C1C1E',
  pageInset: '#1C1C1E',
  cardInset: '#2C2C2E',
  pageFill: '#2C2C2E',
  cardFill: '#3A3A3C',
  headerButton: '#2C2C2E',
  selectedSegment: '#636366',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  accent: '#409CFF',
  onFilled: '#000000',
  record: '#FF453A',
  destructive: '#FF6961',
  unplayed: '#7C7C80',
  separator: '#38383A',
  trimOutline: '#FFCC00',
  backdrop: '#000000A6',
  meanings: {
    hungry: '#FFA95C',
    wants_water: '#64D2FF',
    wants_attention: '#FF8AB8',
    greeting: '#5FDD80',
    wants_to_go_out: '#4FD8CF',
    angry: '#FF8A82',
    unwell: '#C5D65A',
    scared: '#D9A0FF',
    sleepy: '#AAA8FF',
    hunting_excitement: '#FFD24D',
    custom: '#D4B891',
  },
};

/** A `#RRGGBB` color at 11% opacity: the background of text in that color. */
export function getTint(color: string): string {
  return `${color}1C`;
}

/** The same in light and dark. */
export const illustrationColors = {
  background: '#FFE3C2',
  fur: '#F29A45',
  stripe: '#D2711F',
  ear: '#F5A9A9',
  muzzle: '#FFF3E2',
  eye: '#3F5B2A',
  nose: '#E57D86',
  mouth: '#8A5A55',
};
