import { PLAN_SHEET_LIMITS } from '@coaching/core/imports/limits';
import type { SheetDay, SheetPlan } from '@coaching/core/imports/plans/sheet-plan';
import { TEMPLATE_PLAN } from '@coaching/core/imports/plans/template';
import { writePlan } from '@coaching/core/imports/plans/write-plan';
import { readPlanFile } from '../features/imports/read-files';
import { openSheet, printResult, problemLines, type ImportFlags } from './import-io';

function dayLines({ week, day, title, exercises }: SheetDay): string[] {
  const heading = [week && `${week}. týždeň`, `${day}. deň`, title].filter(Boolean).join(', ');
  return [heading, ...exercises.map(({ name, sets, reps }) => `  ${name}: ${sets} × ${reps}`)];
}

/** The days of a one-week plan are of week 1, though they are stored as repeating. */
function printable(plan: SheetPlan): SheetPlan {
  return plan.weeks === 1 ? { ...plan, days: plan.days.map((day) => ({ ...day, week: 1 })) } : plan;
}

export async function runPlanImport(path: string, flags: ImportFlags): Promise<void> {
  const { plan, problems, ignoredColumns, ignoredSheets } = await readPlanFile(
    await openSheet(path, PLAN_SHEET_LIMITS),
  );
  if (ignoredColumns.length > 0) console.error(`Vynechané stĺpce: ${ignoredColumns.join(', ')}`);
  if (ignoredSheets.length > 0) console.error(`Vynechané hárky: ${ignoredSheets.join(', ')}`);
  const saved = flags.dryRun
    ? undefined
    : await (await import('./tasks')).runTask('savePlanAsOperator', plan);
  printResult(flags, { plan: printable(plan), problems, saved }, () => [
    plan.title,
    ...plan.days.flatMap(dayLines),
    ...problemLines(problems),
    ...(saved ? [`Plán je uložený ako koncept. Nové koncepty cvikov: ${saved.newExercises}.`] : []),
  ]);
}

export function printPlanTemplate(): void {
  process.stdout.write(writePlan(TEMPLATE_PLAN));
}
