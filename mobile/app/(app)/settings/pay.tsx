export { PaySettingsScreen as default } from '../../../src/features/settings';
