import { BARE_FILE, FILE_FIELD } from '@coaching/core/uploads/contract';
import type { Purpose } from '@coaching/core/uploads/purposes';
import { AxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { cacheDirectory, createUploadTask, deleteAsync } from 'expo-file-system/legacy';
import type { PickedFile } from './picked-file';

type OnProgress = (share: number) => void;

/** iOS builds a multipart body in memory. The system's own upload streams from disk, and goes on in the background. */
function streamFromDisk(uri: string, onProgress: OnProgress): AxiosAdapter {
  return async (config) => {
    const headers = { Authorization: String(config.headers.Authorization), 'Content-Type': BARE_FILE };
    const task = createUploadTask(`${config.baseURL}${config.url}`, uri, { headers }, (progress) =>
      onProgress(progress.totalBytesSent / progress.totalBytesExpectedToSend),
    );
    config.signal?.addEventListener?.('abort', () => void task.cancelAsync());
    const result = await task.uploadAsync();
    const response = result
      ? { status: result.status, statusText: '', data: result.body, headers: {}, config }
      : undefined;
    if (response?.status !== 200)
      throw new AxiosError('Upload failed', undefined, config, undefined, response);
    // The pickers copy a video into the cache, where a few would fill the phone.
    if (cacheDirectory && uri.startsWith(cacheDirectory)) deleteAsync(uri).catch(() => undefined);
    return response;
  };
}

/** How a file travels from this platform. */
export function transportOf(
  purpose: Purpose,
  { uri, mime }: PickedFile,
  onProgress: OnProgress,
): AxiosRequestConfig {
  if (purpose === 'video') return { adapter: streamFromDisk(uri, onProgress) };
  const data = new FormData();
  // React Native's FormData takes a file by its address.
  data.append(FILE_FIELD, { uri, name: FILE_FIELD, type: mime ?? BARE_FILE } as unknown as Blob);
  return {
    data,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}
