export { CloseNoticeCard } from './closing/close-notice-card';
export { PeriodGoalsSection } from './closing/period-goals-section';
export { GoalScreen } from './detail/goal-screen';
export { EditGoalScreen, NewGoalScreen } from './form/goal-form-screens';
export { GoalsScreen } from './list/goals-screen';
