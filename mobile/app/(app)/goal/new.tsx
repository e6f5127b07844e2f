export { NewGoalScreen as default } from '../../../src/features/goals';
