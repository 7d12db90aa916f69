import { writeCsv, type CsvCell } from '../text/csv';
import { dayOf } from '../time/calendar';
import { formatNumericDay, formatTime } from '../time/format';
import type { WorkoutLog } from './contract';
import { liveSets, trainedAt } from './log';
import { byExercise } from './records';

const HEADINGS = [
  'Dátum',
  'Čas',
  'Plán',
  'Týždeň',
  'Deň',
  'Tréning',
  'Cvik',
  'Séria',
  'Záťaž (kg)',
  'Opakovania',
  'Sekundy',
  'Na každú stranu',
];

function rowsOf(log: WorkoutLog): CsvCell[][] {
  const date = formatNumericDay(dayOf(trainedAt(log)));
  const place = [log.planTitle, log.week, log.day, log.dayTitle];
  const rows = byExercise(liveSets(log)).flatMap(({ title, sets }) =>
    sets.map(({ doneAt, weightKg, reps, seconds, perSide }, index) => [
      ...[date, formatTime(doneAt), ...place],
      ...[title, index + 1, weightKg, reps, seconds, perSide ? 'áno' : null],
    ]),
  );
  return rows.length > 0
    ? rows
    : [[date, formatTime(log.doneAt), ...place, null, null, null, null, null, null]];
}

/** A row for each set, and one for a workout that was only ticked off. */
export function historyCsv(history: WorkoutLog[]): string {
  return writeCsv([HEADINGS, ...history.flatMap(rowsOf)]);
}
