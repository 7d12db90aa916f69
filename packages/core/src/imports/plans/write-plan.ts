import { writeCsv, type CsvCell } from '../../text/csv';
import { isBlank } from '../sheet';
import { readReps } from './amounts';
import { LITERAL_MARK } from './cell-text';
import { LEVEL_NAMES } from './front-matter';
import { EVERY_WEEK } from './markers';
import type { SheetDay, SheetExercise, SheetPlan } from './sheet-plan';
import { splitLabel } from './supersets';

const HEADINGS = [
  'Týždeň',
  'Deň',
  'Poradie',
  'Cvik',
  'Série',
  'Opakovania',
  'Prestávka',
  'Poznámka',
  'Náhrady',
  'Názov dňa',
  'Poznámka dňa',
];

/** Marks text that the import would otherwise read as something else. */
function textCell(text: string, isMisread = false): string {
  return text && (isMisread || isBlank(text) || text.startsWith(LITERAL_MARK)) ? LITERAL_MARK + text : text;
}

/** With a dash in place of the hyphen, Excel leaves `8–12` alone instead of making it a date. */
function repsCell(reps: string): string {
  const cell = reps.replace(/^(\d+)-(\d+)$/, '$1–$2');
  return readReps(cell, () => {}).value === reps ? textCell(cell) : textCell(reps, true);
}

/** `1`, then `2a` and `2b` for a superset. The letters only have to differ from their neighbours. */
function labelsOf(exercises: SheetExercise[]): string[] {
  let [group, place] = [0, 0];
  return exercises.map(({ supersetWithNext }, index) => {
    const continues = exercises[index - 1]?.supersetWithNext;
    [group, place] = continues ? [group, place + 1] : [group + 1, 0];
    return continues || supersetWithNext ? `${group}${String.fromCharCode(97 + (place % 26))}` : `${group}`;
  });
}

function exerciseCells({ name, sets, reps, restSeconds, note, substitutes }: SheetExercise): CsvCell[] {
  return [
    textCell(name, splitLabel(name).name !== name),
    sets,
    repsCell(reps),
    restSeconds === null ? null : `${restSeconds} s`,
    textCell(note),
    textCell(substitutes.join('\n'), /[;|,]/.test(substitutes.join(''))),
  ];
}

function dayRows({ week, day, title, note, exercises }: SheetDay): CsvCell[][] {
  const labels = labelsOf(exercises);
  const rows = exercises.map((exercise, index) => [labels[index] ?? null, ...exerciseCells(exercise)]);
  return (rows.length > 0 ? rows : [Array<CsvCell>(7).fill(null)]).map((cells, index) => [
    week ?? EVERY_WEEK,
    day,
    ...cells,
    ...(index === 0 ? [textCell(title), textCell(note)] : [null, null]),
  ]);
}

/** A CSV file that imports as the same plan. */
export function writePlan(plan: SheetPlan): string {
  return writeCsv([
    ['Názov plánu', textCell(plan.title)],
    ['Popis plánu', textCell(plan.description)],
    ['Úroveň', LEVEL_NAMES[plan.level]],
    ['Počet týždňov', plan.weeks],
    [],
    HEADINGS,
    ...plan.days.flatMap(dayRows),
  ]);
}
