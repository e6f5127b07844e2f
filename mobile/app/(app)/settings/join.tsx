export { JoinScreen as default } from '../../../src/features/sync';
