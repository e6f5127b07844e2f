export { type DeviceState, StorageFormatError } from './format';
export { RecordStorage, type WriteOptions } from './record-storage';
