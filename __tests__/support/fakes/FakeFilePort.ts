import type {
  FileArea,
  FileLocation,
  FilePort,
  PickedFile,
  StoredFile,
  TransferRequest,
} from '@/services/device/files/filePort';

import type { FakeNetwork } from './FakeNetwork';

export const CONVERTED_PHOTO_BYTES = 400 * 1024;

function parseQuery({ url }: TransferRequest) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** Files without bytes. It also stands in for the server's upload and download functions. */
export class FakeFilePort implements FilePort {
  /** The query of each finished transfer. */
  uploads: Record<string, string>[] = [];
  downloads: Record<string, string>[] = [];
  isDownloadFailing = false;
  /** Returns the HTTP status of an upload. */
  handleUpload: (request: TransferRequest) => Promise<number> = async () => 200;
  pickFiles = jest.fn<Promise<PickedFile[]>, unknown[]>(async () => []);
  measureImage = jest.fn(async () => ({ width: 1600, height: 1200 }));
  convertToJpeg = jest.fn(async () => ({
    uri: 'file:///converted.jpg',
    sizeBytes: CONVERTED_PHOTO_BYTES,
  }));
  openFile = jest.fn(() => Promise.resolve());
  shareFile = jest.fn(() => Promise.resolve());
  private areas = {
    outgoing: new Map<string, StoredFile>(),
    downloads: new Map<string, StoredFile>(),
  };
  private storeCount = 0;
  private network: FakeNetwork;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  putFile(area: FileArea, key: string, sizeBytes = 1) {
    this.storeCount += 1;
    this.areas[area].set(key, { key, sizeBytes, storedAt: this.storeCount });
  }

  listKeys(area: FileArea) {
    return [...this.areas[area].keys()];
  }

  async saveFile(_uri: string, { area, key }: FileLocation) {
    this.putFile(area, key);
  }

  async findFile({ area, key }: FileLocation) {
    return this.areas[area].has(key) ? `file:///${area}/${key}` : null;
  }

  async listFiles(area: FileArea) {
    return [...this.areas[area].values()];
  }

  async deleteFile(area: FileArea, key: string) {
    this.areas[area].delete(key);
  }

  async downloadFile(request: TransferRequest, { area, key }: FileLocation) {
    this.network.assertOnline();
    if (this.isDownloadFailing) {
      throw new Error(`${request.url} answered HTTP 500`);
    }
    this.downloads.push(parseQuery(request));
    this.putFile(area, key);
    return `file:///${area}/${key}`;
  }

  async uploadFile(request: TransferRequest) {
    this.network.assertOnline();
    const status = await this.handleUpload(request);
    if (status === 200) {
      this.uploads.push(parseQuery(request));
    }
    return { status };
  }
}

/** A `handleUpload` that ends only when its request is aborted. */
export function stallUpload({ signal }: TransferRequest) {
  return new Promise<number>((_resolve, reject) => signal.addEventListener('abort', reject));
}
