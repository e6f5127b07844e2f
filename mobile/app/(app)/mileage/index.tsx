export { MileageScreen as default } from '../../../src/features/mileage';
