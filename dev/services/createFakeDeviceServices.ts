import type {
  ConnectivityService,
  Coordinates,
  FileService,
  LocationPermission,
  LocationService,
  PhotoService,
  PickedFile,
  SecureStorage,
  SharedFile,
} from '@/platform';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPQqI4HAAHRAQOdQYlrAAAAAElFTkSuQmCC';
const SUWON_STATION = { latitude: 37.26608, longitude: 126.99985 };

export interface FakeConnectivity extends ConnectivityService {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity: FakeConnectivity = {
    isOnline: true,
    setOnline(isOnline) {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
}

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export interface FakeFiles extends FileService {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** The result of `pickFile`. */
  fileToPick: PickedFile | null;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedTexts: [],
    sharedFiles: [],
    fileToPick: null,
    shareText: async (text) => void files.sharedTexts.push(text),
    shareFile: async (file) => void files.sharedFiles.push(file),
    pickFile: async () => files.fileToPick,
    async deleteCachedFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}

export interface FakePhotos extends PhotoService {
  storedNames: Set<string>;
  /** How many photos the member selects in `pickPhotos`. */
  selectionCount: number;
}

export function createFakePhotos(): FakePhotos {
  let photoCount = 0;
  const photos: FakePhotos = {
    storedNames: new Set(),
    selectionCount: 1,
    async pickPhotos(limit) {
      const length = Math.min(limit, photos.selectionCount);
      const photoNames = Array.from({ length }, () => `photo-${++photoCount}.png`);
      photoNames.forEach((photoName) => photos.storedNames.add(photoName));
      return photoNames;
    },
    getUri: (photoName) => `file:///photos/${photoName}`,
    async createUploadBody(photoName) {
      if (!photos.storedNames.has(photoName)) throw new Error(`Unknown photoName ${photoName}`);
      const bytes = Uint8Array.from(atob(ONE_PIXEL_PNG), (character) => character.charCodeAt(0));
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: 'image/png' }), photoName);
      return body;
    },
    async deletePhotos(photoNames) {
      photoNames.forEach((photoName) => photos.storedNames.delete(photoName));
    },
  };
  return photos;
}

export interface FakeLocation extends LocationService {
  permission: LocationPermission;
  /** The member's answer to the permission prompt. */
  shouldGrantPermission: boolean;
  /** Null makes `getCoordinates` reject. */
  coordinates: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    shouldGrantPermission: true,
    coordinates: SUWON_STATION,
    getPermission: async () => location.permission,
    async requestPermission() {
      location.permission = location.shouldGrantPermission ? 'granted' : 'denied';
      return location.permission;
    },
    async getCoordinates() {
      if (!location.coordinates) throw new Error('No position: coordinates is null');
      return location.coordinates;
    },
  };
  return location;
}
