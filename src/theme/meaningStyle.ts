import { getMeaningName, type BuiltinKey } from '@/domain/meanings';
import type { Meaning } from '@/domain/types';

import type { IconName } from './icons';
import type { Palette } from './palettes';

export type MeaningStyle = { name: string; icon: IconName; color: string };

export function getMeaningStyle(meaning: Meaning, palette: Palette): MeaningStyle {
  const key = (meaning.key ?? 'custom') as BuiltinKey | 'custom';
  return { name: getMeaningName(meaning), icon: key, color: palette.meanings[key] };
}
