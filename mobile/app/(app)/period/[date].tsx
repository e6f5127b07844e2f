export { PeriodScreen as default } from '../../../src/features/periods';
