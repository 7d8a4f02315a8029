import type { Attachment } from '@/domain/models/attachment';

export type FileSource = 'library' | 'camera' | 'documents';

/** `outgoing` is durable storage. The system may empty `downloads` at any time. */
export type FileArea = 'outgoing' | 'downloads';

export type FileDescription = Pick<Attachment, 'fileName' | 'mimeType'>;

/** Only a location is ever persisted: on iOS, the URI of a file changes with each app update. */
export interface FileLocation extends FileDescription {
  area: FileArea;
  key: string;
}

export interface TemporaryFile {
  uri: string;
  sizeBytes: number;
}

export type PickedFile = TemporaryFile & FileDescription;

export interface StoredFile {
  key: string;
  sizeBytes: number;
  storedAt: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

export interface FilePort {
  /** Resolves with no files when the user cancels. Rejects with `camera_denied`. */
  pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[]>;
  /** Rejects if the device cannot decode the image. */
  measureImage(uri: string): Promise<ImageSize>;
  /** Returns an upright JPEG without metadata. It never enlarges the image. */
  convertToJpeg(uri: string, maxEdgePixels: number): Promise<TemporaryFile>;
  saveFile(temporaryUri: string, location: FileLocation): Promise<void>;
  /** Returns the URI of a complete file, or null. */
  findFile(location: FileLocation): Promise<string | null>;
  listFiles(area: FileArea): Promise<StoredFile[]>;
  deleteFile(area: FileArea, key: string): Promise<void>;
  /** Returns the URI. Rejects on any status but 2xx. */
  downloadFile(request: TransferRequest, location: FileLocation): Promise<string>;
  /** Posts the raw bytes. Rejects only when no response arrives. */
  uploadFile(request: TransferRequest, uri: string): Promise<{ status: number }>;
  /** Shows the file in the system's viewer, or offers the apps that accept it. */
  openFile(uri: string, file: FileDescription): Promise<void>;
  shareFile(uri: string, file: FileDescription): Promise<void>;
}
