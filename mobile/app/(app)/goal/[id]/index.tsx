export { GoalScreen as default } from '../../../../src/features/goals';
