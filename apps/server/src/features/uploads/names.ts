import { FILE_TYPES } from '@coaching/core/uploads/purposes';
import type { Upload } from './tables';

const LONGEST_NAME = 150;

/** Control characters, halves of a pair, marks that turn text around, and what no file system takes. */
const UNFIT = /[\p{Cc}\p{Cs}\p{Cf}<>:"/\\|?*]/gu;

function extensionOf(mime: string): string | undefined {
  return Object.entries(FILE_TYPES).find(([, type]) => type === mime)?.[0];
}

/** The name as given, fit to save anywhere, with the extension that its bytes call for. */
export function keptName(given: string, mime: string): string {
  const stem = given.normalize().replace(/\.[a-z\d]{2,4}$/i, '').replace(UNFIT, ' ');
  return `${[...stem.trim()].slice(0, LONGEST_NAME).join('') || 'subor'}.${extensionOf(mime)}`;
}

/** Only pictures and videos show in place; a document is saved, so that nothing in it runs as the app. */
export function dispositionOf({ name, mime }: Pick<Upload, 'name' | 'mime'>): string {
  const encoded = encodeURIComponent(name ?? `priloha.${extensionOf(mime)}`).replace(
    /['()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `${/^(image|video)\//.test(mime) ? 'inline' : 'attachment'}; filename*=UTF-8''${encoded}`;
}
