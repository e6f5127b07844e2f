export { CompanionAppsScreen } from './companion-apps-screen';
export { InvoiceBanner } from './invoice-banner';
