import { EQUIPMENT, LEVELS, LOADS, MUSCLES } from '@coaching/core/content/traits';
import { i18n } from '@/locales/i18n';

export const MUSCLE_OPTIONS = MUSCLES.map((value) => ({ value, label: i18n.t(`exercises:muscle.${value}`) }));
export const EQUIPMENT_OPTIONS = EQUIPMENT.map((value) => ({
  value,
  label: i18n.t(`exercises:equipment.${value}`),
}));
export const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: i18n.t(`exercises:level.${value}`) }));
export const LOAD_OPTIONS = LOADS.map((value) => ({ value, label: i18n.t(`exercises:load.${value}`) }));
