import type { FileArea, FileLocation, StoredFile } from '@/services/device/files/filePort';

// Each area is one cache of the browser's Cache Storage, so files survive a reload.

export async function putBlob(blob: Blob, { area, key, mimeType }: FileLocation): Promise<void> {
  const headers = {
    'Content-Type': mimeType,
    'X-Size': String(blob.size),
    'X-Stored-At': String(Date.now()),
  };
  await (await caches.open(area)).put(`/${key}`, new Response(blob, { headers }));
}

export async function findFile({ area, key }: FileLocation): Promise<string | null> {
  const response = await caches.match(`/${key}`, { cacheName: area });
  return response === undefined ? null : URL.createObjectURL(await response.blob());
}

export async function listFiles(area: FileArea): Promise<StoredFile[]> {
  const cache = await caches.open(area);
  return Promise.all(
    (await cache.keys()).map(async (request) => {
      const headers = (await cache.match(request))?.headers;
      return {
        key: new URL(request.url).pathname.slice(1),
        sizeBytes: Number(headers?.get('X-Size')),
        storedAt: Number(headers?.get('X-Stored-At')),
      };
    }),
  );
}

export async function deleteFile(area: FileArea, key: string): Promise<void> {
  await (await caches.open(area)).delete(`/${key}`);
}
