export { NewTripScreen as default } from '../../../src/features/mileage';
