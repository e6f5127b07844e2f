import { router } from 'expo-router';

export function openGoal(id: string): void {
  router.push({ pathname: '/goal/[id]', params: { id } });
}

export function openGoalForm(id: string): void {
  router.push({ pathname: '/goal/[id]/edit', params: { id } });
}
