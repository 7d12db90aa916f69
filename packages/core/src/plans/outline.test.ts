import { expect, test } from 'vitest';
import { daysPerWeek, equipmentOf, mainExerciseIds, namedExerciseIds } from './outline';
import { day, row } from './testing/parts';

test('days per week are the workouts of the busiest week, without rest days', () => {
  const days = [day(null, 1), day(null, 2, { exercises: [] }), day(2, 1), day(2, 4)];
  expect(daysPerWeek({ weeks: 3, days })).toBe(2);
  expect(daysPerWeek({ weeks: 3, days: [] })).toBe(0);
});

test('substitutes and repeating days that no week uses are not among the main exercises', () => {
  const days = [
    day(null, 1, { exercises: [row({ contentId: 'unused' })] }),
    day(1, 2, { exercises: [row({ contentId: 'second' })] }),
    day(1, 1, { exercises: [row({ contentId: 'first', substituteIds: ['spare'] })] }),
  ];
  expect(mainExerciseIds({ weeks: 1, days })).toEqual(['first', 'second']);
  expect(namedExerciseIds(days)).toEqual(['unused', 'second', 'first', 'spare']);
});

test('a plan is without equipment only when every exercise is', () => {
  expect(equipmentOf([{ equipment: ['none'] }, { equipment: ['none'] }])).toEqual(['none']);
  expect(equipmentOf([{ equipment: ['none'] }, { equipment: ['bench', 'barbell'] }])).toEqual([
    'barbell',
    'bench',
  ]);
  expect(equipmentOf([{ equipment: [] }])).toEqual([]);
});
