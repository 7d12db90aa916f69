import { MEMBER_SHEET_LIMITS, PLAN_SHEET_LIMITS } from '@coaching/core/imports/limits';
import { countMemberHeadings } from '@coaching/core/imports/members/columns';
import type { MemberListOptions } from '@coaching/core/imports/members/options';
import { readMembers, type MemberList } from '@coaching/core/imports/members/read-members';
import { memberRowThinner } from '@coaching/core/imports/members/thinning';
import { countPlanHeadings } from '@coaching/core/imports/plans/columns';
import { readPlan, type PlanReading } from '@coaching/core/imports/plans/read-plan';
import { tidyCell } from '@coaching/core/imports/sheet';
import { parse } from 'node:path';
import { readSheets } from './sheets/read-sheets';

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
}

export async function readPlanFile({ name, bytes }: SheetFile): Promise<PlanReading> {
  const sheets = await readSheets(bytes, { limits: PLAN_SHEET_LIMITS, countHeadings: countPlanHeadings });
  return readPlan(sheets, tidyCell(parse(name).name));
}

export async function readMemberFile(
  { bytes }: SheetFile,
  options: MemberListOptions,
  now: Date,
): Promise<MemberList> {
  const sheets = await readSheets(bytes, {
    limits: MEMBER_SHEET_LIMITS,
    countHeadings: countMemberHeadings,
    thinner: memberRowThinner,
  });
  return readMembers(sheets, options, now);
}
