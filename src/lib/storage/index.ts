export { createSerialExecutor, type SerialExecutor } from './createSerialExecutor';
export { createStorageFormat } from './createStorageFormat';
export { createStoredValue, type StoredValue } from './createStoredValue';
