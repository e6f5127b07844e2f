export { AboutScreen as default } from '../../../src/features/about';
