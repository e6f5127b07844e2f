export { MileageRow } from './mileage-row';
export { MileageScreen } from './mileage-screen';
export { EditTripScreen, NewTripScreen } from './trip-form-screens';
