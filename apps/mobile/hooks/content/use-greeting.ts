import { wallTimeOf } from '@coaching/core/time/calendar';
import { useTranslation } from 'react-i18next';
import { now } from '@/services/clock';
import { useMe } from '../use-me';
import { useWhileFocused } from '../use-while-focused';

function partOfDay(): 'morning' | 'day' | 'evening' {
  const hour = Number(wallTimeOf(now()).slice(11, 13));
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 9 ? 'morning' : 'day';
}

/** A tab stays mounted all day, so the hour is read anew on each return to it. */
export function useGreeting(): string {
  const { t } = useTranslation('content');
  return t(`greeting.${useWhileFocused(partOfDay)}`, { name: useMe().displayName });
}
