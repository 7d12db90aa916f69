import { contentApi } from '@coaching/core/content/contract';
import type { ContentInput } from '@coaching/core/content/item';
import type { Client } from '../../../testing/client';

/** Published and for members only, unless said otherwise. */
export function makeExercise(coach: Client, fields: Partial<ContentInput> = {}) {
  const body = { category: 'exercise' as const, title: 'Drep', cues: ['Držte rovný chrbát.'], ...fields };
  return coach.call(contentApi.create, { body });
}

export function makeArticle(coach: Client, fields: Partial<ContentInput> = {}) {
  const body = { category: 'mindset' as const, title: 'Malé kroky', body: 'Začnite dnes.', ...fields };
  return coach.call(contentApi.create, { body });
}
