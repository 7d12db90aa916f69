import { aMan } from '@coaching/core/calculator/testing/samples';
import { dayOf, shiftDay } from '@coaching/core/time/calendar';
import { inTransaction, type Deps } from '../../../deps';
import { saveResult } from '../service';

/** One result of a man on a diet for each of the last `days` days, up to yesterday. */
export function saveDailyResults(
  deps: Deps,
  userId: string,
  days: number,
  kgAt = (daysAgo: number) => 80 + (daysAgo % 9) / 10,
) {
  return inTransaction(deps, async (tx) => {
    for (let daysAgo = 1; daysAgo <= days; daysAgo++) {
      const createdAt = `${shiftDay(dayOf(deps.now()), -daysAgo)}T06:00:00Z`;
      await saveResult(tx, userId, {
        ...aMan,
        goal: 'lose',
        weightKg: Number(kgAt(daysAgo).toFixed(1)),
        createdAt,
      });
    }
  });
}
