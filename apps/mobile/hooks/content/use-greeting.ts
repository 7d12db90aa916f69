import { wallTimeOf } from '@coaching/core/time/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { now } from '@/services/clock';
import { useMe } from '../use-me';

export function useGreeting(): string {
  const { t } = useTranslation('content');
  // A tab stays mounted all day, so the hour is read anew on each return to it.
  useIsFocused();
  const hour = Number(wallTimeOf(now()).slice(11, 13));
  const daytime = hour < 9 ? 'morning' : 'day';
  return t(`greeting.${hour < 4 || hour >= 18 ? 'evening' : daytime}`, { name: useMe().displayName });
}
