import type { PlanExercise } from '@coaching/core/plans/plan';
import type { PlanEditor } from '@/hooks/planning/use-plan-editor';

export type EditRows = (change: (rows: PlanExercise[]) => PlanExercise[], typingIn?: string) => void;

export type RowProps = { editor: PlanEditor; row: PlanExercise; editRows: EditRows; isLast: boolean };
