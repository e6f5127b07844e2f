export { AddDeviceScreen as default } from '../../../src/features/sync';
