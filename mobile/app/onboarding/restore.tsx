export { RestoreScreen as default } from '../../src/features/data';
