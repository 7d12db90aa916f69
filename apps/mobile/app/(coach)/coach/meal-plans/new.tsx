import { MealPlanEditor } from '@/components/meals/meal-plan-editor';

export default function NewMealPlanRoute() {
  return <MealPlanEditor />;
}
