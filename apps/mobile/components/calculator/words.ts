import type { Activity } from '@coaching/core/calculator/inputs';
import type { Macro } from '@coaching/core/calculator/macros';
import { formatNumber } from '@coaching/core/text/numbers';
import { i18n } from '@/locales/i18n';

const LEVELS = { 1.2: 'sedentary', 1.375: 'light', 1.55: 'moderate', 1.725: 'high', 1.9: 'extreme' } as const;

export const MACRO_COLORS = {
  proteinG: 'primary',
  carbsG: 'success',
  fatG: 'accent',
} as const satisfies Record<Macro, string>;

export function describeActivity(factor: Activity): { label: string; description: string } {
  const name = i18n.t(`calculator:activity.${LEVELS[factor]}.name`);
  return {
    label: i18n.t('calculator:activity.option', { name, factor: formatNumber(factor, 3) }),
    description: i18n.t(`calculator:activity.${LEVELS[factor]}.example`),
  };
}
