export { DevicesScreen as default } from '../../../src/features/sync';
