export { EditTripScreen as default } from '../../../src/features/mileage';
