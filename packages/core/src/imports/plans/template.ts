import type { SheetExercise, SheetPlan } from './sheet-plan';

function exercise(
  name: string,
  sets: number,
  reps: string,
  more: Partial<SheetExercise> = {},
): SheetExercise {
  return { name, sets, reps, restSeconds: 90, note: '', supersetWithNext: false, substitutes: [], ...more };
}

/** Shows each column in use, for the coach to overwrite. */
export const TEMPLATE_PLAN: SheetPlan = {
  title: 'Ukážkový plán',
  description: 'Ukážka: prepíšte ju vlastným plánom.',
  level: 'beginner',
  weeks: 4,
  days: [
    {
      week: null,
      day: 1,
      title: 'Nohy',
      note: 'Začnite rozcvičkou.',
      exercises: [
        exercise('Drep', 3, '8-12', { note: 'Nadol pomaly.' }),
        exercise('Výpad vzad', 3, '10/noha', { restSeconds: 0, supersetWithNext: true }),
        exercise('Doska', 3, '45 s'),
      ],
    },
    {
      week: null,
      day: 2,
      title: 'Vrch tela',
      note: '',
      exercises: [exercise('Kľuk', 4, 'max', { substitutes: ['Kľuk na kolenách'] })],
    },
    {
      week: 4,
      day: 1,
      title: 'Ľahší týždeň',
      note: 'Týždeň s číslom má iba svoje dni.',
      exercises: [exercise('Drep', 2, '10')],
    },
  ],
};
