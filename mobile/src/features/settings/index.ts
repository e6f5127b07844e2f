export { PayFields } from './pay-fields';
export { payFormSchema, toPayFormValues } from './pay-form';
export { PaySettingsScreen } from './pay-settings-screen';
export {
  ReserveRateFields,
  reserveRateFormSchema,
} from './reserve-rate-fields';
export { ReserveRateScreen } from './reserve-rate-screen';
export { SettingsScreen } from './settings-screen';
export { ThresholdScreen } from './threshold-screen';
