export { RemindersScreen as default } from '../../../src/features/notifications';
