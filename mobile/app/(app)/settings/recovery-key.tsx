export { RecoveryKeyScreen as default } from '../../../src/features/sync';
