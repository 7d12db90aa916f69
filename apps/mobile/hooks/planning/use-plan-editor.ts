import type { ExerciseCard } from '@coaching/core/content/exercise-card';
import type { ContentSummary } from '@coaching/core/content/item';
import type { CoachPlan } from '@coaching/core/plans/contract';
import type { PlanDay } from '@coaching/core/plans/plan';
import type { PlanContent } from '@coaching/core/plans/plan-input';
import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { messageOf } from '@/services/api/client';
import { planDraft } from '@/services/planning/drafts';
import { showToast } from '@/services/toast';
import { cell } from '@/utils/cell';

const UNDO_STEPS = 50;

type Draft = CoachPlan | null;

interface History {
  draft: Draft;
  past: Draft[];
  typingIn?: string;
}

export interface PlanEditor {
  /** As the coach sees it: with her unsaved edits. */
  plan: CoachPlan;
  isDirty: boolean;
  cardOf(contentId: string): ExerciseCard | undefined;
  undo: (() => void) | undefined;
  /** Edits in a row that name the same field in `typingIn` are undone together. */
  edit(change: (plan: PlanContent) => Partial<PlanContent>, typingIn?: string): void;
  editDays(change: (days: PlanDay[]) => PlanDay[], typingIn?: string): void;
  /** Keeps a picked exercise's title and picture until a save brings its whole card. */
  learn(exercise: ContentSummary): void;
  /** `sent` is stored as `saved`. What she edited while the save was under way stays unsaved. */
  settle(sent: CoachPlan, saved: CoachPlan): void;
  discard(): void;
}

/** Every edit shows at once and is written to the device, so that a reload loses nothing. */
export function usePlanEditor(stored: CoachPlan): PlanEditor {
  const [history] = useState(() => cell<History>({ draft: planDraft(stored.id).get(), past: [] }));
  const { draft, past } = useSelector(history.get);
  const current = (): CoachPlan => history.peek().draft ?? stored;

  function remember(next: History): void {
    history.set(next);
    planDraft(stored.id)
      .set(next.draft)
      .catch((error: unknown) => showToast({ text: messageOf(error), tone: 'error' }));
  }

  function edit(change: (plan: PlanContent) => Partial<PlanContent>, typingIn?: string): void {
    const before = history.peek();
    const continues = typingIn !== undefined && typingIn === before.typingIn;
    const steps = continues ? before.past : [...before.past, before.draft].slice(-UNDO_STEPS);
    remember({ draft: { ...current(), ...change(current()) }, past: steps, typingIn });
  }

  function learn({ id, title, posterUrl, equipment }: ContentSummary): void {
    const plan = current();
    if (plan.library.some((card) => card.id === id)) return;
    const card = { id, title, posterUrl, equipment, videoUrl: null, load: 'weight' as const, cues: [] };
    remember({ ...history.peek(), draft: { ...plan, library: [...plan.library, card] } });
  }

  function settle(sent: CoachPlan, { version, status }: CoachPlan): void {
    const latest = history.peek().draft;
    remember({ draft: latest && latest !== sent ? { ...latest, version, status } : null, past: [] });
  }

  return {
    plan: draft ?? stored,
    isDirty: draft !== null,
    // The stored cards come first, since a draft's picture addresses expire.
    cardOf: (id) =>
      stored.library.find((card) => card.id === id) ?? draft?.library.find((card) => card.id === id),
    undo:
      past.length > 0 ? () => remember({ draft: past.at(-1) ?? null, past: past.slice(0, -1) }) : undefined,
    edit,
    editDays: (change, typingIn) => edit(({ days }) => ({ days: change(days) }), typingIn),
    learn,
    settle,
    discard: () => remember({ draft: null, past: [] }),
  };
}
