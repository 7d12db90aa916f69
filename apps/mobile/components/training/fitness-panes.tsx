import type { Href } from 'expo-router';
import { lazy, type ReactNode } from 'react';
import { NextWorkoutCard } from './next-workout-card';

// In a browser, a pane's code is fetched when it is first chosen.
const ExerciseLibrary = lazy(async () => ({
  default: (await import('@/components/exercises/exercise-library')).ExerciseLibrary,
}));
const PlanList = lazy(async () => ({ default: (await import('./plan-list')).PlanList }));
const CalculatorPane = lazy(async () => ({
  default: (await import('@/components/calculator/calculator-pane')).CalculatorPane,
}));
const MealPlansPane = lazy(async () => ({
  default: (await import('@/components/meals/meal-plans-pane')).MealPlansPane,
}));

export interface FitnessPane {
  section: 'exercises' | 'plans' | 'calculator' | 'meals';
  /** False for a list, which scrolls itself. */
  scroll: boolean;
  content: ReactNode;
  /** Where the header's History leads, if not to the workouts. */
  history?: Href;
}

export const FITNESS_PANES: [FitnessPane, ...FitnessPane[]] = [
  { section: 'exercises', scroll: false, content: <ExerciseLibrary header={<NextWorkoutCard />} /> },
  { section: 'plans', scroll: false, content: <PlanList header={<NextWorkoutCard invites={false} />} /> },
  { section: 'calculator', scroll: false, content: <CalculatorPane />, history: '/calculator/history' },
  { section: 'meals', scroll: false, content: <MealPlansPane /> },
];
