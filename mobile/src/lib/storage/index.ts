export { type DeviceState, StorageFormatError } from './format';
export { RecordStorage } from './record-storage';
