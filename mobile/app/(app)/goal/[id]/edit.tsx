export { EditGoalScreen as default } from '../../../../src/features/goals';
