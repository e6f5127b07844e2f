export { PayFields } from './pay-fields';
export { payFormSchema, toPayFormValues } from './pay-form';
export { PaySettingsScreen } from './pay-settings-screen';
export { SettingsScreen } from './settings-screen';
export { ThresholdScreen } from './threshold-screen';
