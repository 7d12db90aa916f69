import { FILE_FIELD } from '@coaching/core/uploads/contract';
import type { Purpose } from '@coaching/core/uploads/purposes';
import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from './picked-file';

export function transportOf(
  _purpose: Purpose,
  { blob }: PickedFile,
  onProgress: (share: number) => void,
): AxiosRequestConfig {
  const data = new FormData();
  data.append(FILE_FIELD, blob as Blob, FILE_FIELD);
  return { data, onUploadProgress: ({ progress = 0 }) => onProgress(progress) };
}
