import { quoted } from '../sheet';
import { isLiteral, oneLine, textOf, type Report } from './cell-text';
import type { PlanColumns, Role } from './columns';
import { readExercise, type WrittenExercise } from './exercise';
import type { Outline } from './outline';
import { findScheme } from './scheme';
import { groupOf, splitLabel } from './supersets';

/** The filled cells of the columns with that role. */
export function cellsOf(cells: string[], columns: PlanColumns, role: Role): string[] {
  return columns.of[role].map((column) => cells[column] ?? '').filter(Boolean);
}

/** The name's cell may also hold the label, and the sets and reps: `A1. Drep 3x8`. */
function nameParts(cell: string, isPrescribed: boolean): { label: string; name: string; scheme?: string } {
  if (isLiteral(cell)) return { label: '', name: textOf(cell) };
  const { label, name } = splitLabel(oneLine(cell));
  const scheme = isPrescribed ? null : findScheme(name);
  return scheme?.before
    ? { label, name: scheme.before, scheme: `${scheme.sets}x${scheme.after}` }
    : { label, name };
}

/** A row of a table that has a row per exercise. */
export function addExerciseRow(
  cells: string[],
  columns: PlanColumns,
  outline: Outline,
  report: Report,
): void {
  const all = (role: Role): string[] => cellsOf(cells, columns, role);
  const one = (role: Role): string => all(role)[0] ?? '';
  const reps = one('reps') || one('duration');
  const details = [...columns.of.detail, ...(one('reps') ? columns.of.duration : [])].filter(
    (column) => cells[column],
  );
  const weekly = columns.weekly.filter(({ column }) => cells[column]);
  const sets = one('sets') || one('scheme');
  const isPrescribed = Boolean(sets || reps || weekly.length);
  const { label, name, scheme } = nameParts(one('name'), isPrescribed);
  const notes = [...all('note').map(textOf), ...details.map((at) => `${columns.headings[at]}: ${cells[at]}`)];

  if (!name) {
    if (isPrescribed) report('Riadok má série alebo opakovania, ale nemá názov cviku, preto sa vynechal.');
    else [...all('order'), ...all('rest'), ...notes].forEach((note) => outline.addNote(note));
    return;
  }
  if (!isPrescribed && !scheme && details.length === 0) {
    report(`${quoted(name)} nemá série ani opakovania, preto je v poznámke dňa.`);
    outline.addNote([name, ...all('rest'), ...notes].join(' – '));
    return;
  }

  const written: WrittenExercise = {
    name,
    sets: scheme ?? sets,
    reps,
    rest: one('rest'),
    restHeading: columns.headings[columns.of.rest[0] ?? -1],
    notes,
    substitutes: all('substitutes'),
  };
  const superset = /^(nie|no|false|0)$/i.test(one('group')) ? '' : one('group');
  const group = groupOf(superset || label || one('order'));
  if (weekly.length === 0) outline.addExercise(readExercise(written, report), group);
  for (const { column, weeks } of weekly) {
    outline.addExercise(readExercise({ ...written, sets: cells[column] }, report), group, weeks);
  }
}
