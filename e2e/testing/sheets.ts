import type { Page } from '@playwright/test';
import { button, pickFiles } from './screen';

export async function pickSheet(page: Page, { name, bytes }: { name: string; bytes: Buffer }) {
  await pickFiles(button(page, /^Vybrať (iný )?súbor$/), {
    name,
    mimeType: 'application/octet-stream',
    buffer: bytes,
  });
}
