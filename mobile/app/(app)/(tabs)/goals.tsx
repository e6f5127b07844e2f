export { GoalsScreen as default } from '../../../src/features/goals';
