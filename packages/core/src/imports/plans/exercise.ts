import { PLAN_LIMITS } from '../../plans/plan-input';
import { readReps, readRest, readSets } from './amounts';
import { isLiteral, joinNotes, oneLine, shortened, textOf, type Report } from './cell-text';
import { findScheme, splitRemark } from './scheme';
import type { SheetExercise } from './sheet-plan';

/** One exercise's cells, as written. */
export interface WrittenExercise {
  name: string;
  sets?: string;
  reps?: string;
  rest?: string;
  restHeading?: string;
  notes?: string[];
  substitutes?: string[];
}

const REST_IN_REMARK = /^(?:pauza|prestávka|oddych|rest):? (.+)$/i;

/** `3x8-12` can stand in the cell of either the sets or the reps. */
function unpacked({ sets = '', reps = '' }: WrittenExercise): {
  sets: string;
  reps: string;
  remarks: string[];
} {
  const scheme = findScheme(sets || (isLiteral(reps) ? '' : reps));
  if (!scheme) return { sets, reps, remarks: [] };
  const after = splitRemark(scheme.after);
  return { sets: scheme.sets, reps: after.reps, remarks: [scheme.before, after.remark, sets && reps] };
}

function substitutesOf(cells: string[], report: Report): string[] {
  const names = cells
    .flatMap((cell) => textOf(cell).split(isLiteral(cell) ? '\n' : /[\n;|]|, /))
    .map((name) => shortened(oneLine(name), PLAN_LIMITS.titleLength, report))
    .filter(Boolean);
  if (names.length > PLAN_LIMITS.substitutes) {
    report(`Cvik môže mať najviac ${PLAN_LIMITS.substitutes} náhrad. Ďalšie sa vynechali.`);
  }
  return names.slice(0, PLAN_LIMITS.substitutes);
}

export function readExercise(written: WrittenExercise, report: Report): SheetExercise {
  const cells = unpacked(written);
  const restRemark = written.rest ? undefined : cells.remarks.find((remark) => REST_IN_REMARK.test(remark));
  const remarks = cells.remarks.filter((remark) => remark !== restRemark);
  const sets = readSets(cells.sets, report);
  const reps = readReps(cells.reps, report);
  const restCell = restRemark?.replace(REST_IN_REMARK, '$1') ?? written.rest ?? '';
  const rest = readRest(restCell, written.restHeading ?? '', report);
  const note = joinNotes(...(written.notes ?? []), ...remarks, sets.note, reps.note, rest.note);
  return {
    name: shortened(oneLine(written.name), PLAN_LIMITS.titleLength, report),
    sets: sets.value,
    reps: reps.value,
    restSeconds: rest.value,
    note: shortened(note, PLAN_LIMITS.noteLength, report),
    supersetWithNext: false,
    substitutes: substitutesOf(written.substitutes ?? [], report),
  };
}
