export { ThresholdScreen as default } from '../../../src/features/settings';
