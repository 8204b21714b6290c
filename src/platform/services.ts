import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { NotificationServices } from './notifications';
import type { RealtimeClient } from './realtime';

/** Everything that only a phone or a server can provide. An entry point passes it to `<App>`. */
export interface PlatformServices extends NotificationServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  realtime: RealtimeClient;
  connectivity: ConnectivityService;
  secureStorage: SecureStorage;
  files: FileService;
  photos: PhotoService;
  location: LocationService;
  dateTimePicker: DateTimePickerService;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change, until the result is called. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  shareText(text: string): Promise<void>;
  /** Opens the share sheet with `file.content` as a UTF-8 file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null if the member cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` leave in the app's cache. */
  deleteCachedFiles(): Promise<void>;
}

/** Photos are referenced by relative name, because iOS moves the app's directory on updates. */
export interface PhotoService {
  /** Stores downscaled JPEG copies of up to `limit` chosen photos and returns their names. */
  pickPhotos(limit: number): Promise<string[]>;
  getUri(photoName: string): string;
  /** Builds a multipart body with the photo as `file`. Rejects if the photo does not exist. */
  createUploadBody(photoName: string): Promise<FormData>;
  /** Ignores names that do not exist. */
  deletePhotos(photoNames: readonly string[]): Promise<void>;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects if the position is unavailable. */
  getCoordinates(): Promise<Coordinates>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  locale: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePickerService {
  /** True if `Picker` opens its own dialog and reports one final value, false if it is inline. */
  isDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
