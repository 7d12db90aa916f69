import { FILE_TYPES, UPLOAD_RULES, type Purpose } from '@coaching/core/uploads/purposes';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

export const typesOf = (purpose: Purpose): string[] =>
  UPLOAD_RULES[purpose].kinds.map((kind) => FILE_TYPES[kind]);

/** Opens the system's file picker, which needs no permission. Closing it gives an empty list. */
export async function pickDocuments(types: string[] = ['*/*'], multiple = false): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({
    uri,
    name,
    mime: mimeType,
    size,
    blob: file,
  }));
}
