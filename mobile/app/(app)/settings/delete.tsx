export { DeleteAllScreen as default } from '../../../src/features/data';
