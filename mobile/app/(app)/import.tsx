export { ImportScreen as default } from '../../src/features/statement-import';
