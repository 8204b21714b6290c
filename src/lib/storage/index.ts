export { createSerialExecutor, type SerialExecutor } from './createSerialExecutor';
export { createStorageFormat, StorageReadError, type StorageFormat } from './createStorageFormat';
export { createStoredValue, type StoredValue } from './createStoredValue';
