export { QuarterScreen as default } from '../../../../src/features/quarters';
