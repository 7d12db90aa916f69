import type { Page } from '@playwright/test';
import { button } from './screen';

export async function pickSheet(page: Page, { name, bytes }: { name: string; bytes: Buffer }) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Vybrať (iný )?súbor$/).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}
