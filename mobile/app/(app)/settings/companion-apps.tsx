export { CompanionAppsScreen as default } from '../../../src/features/invoices';
