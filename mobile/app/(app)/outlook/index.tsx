export { OutlookScreen as default } from '../../../src/features/outlook';
