import { FILE_TYPES } from '@coaching/core/uploads/purposes';
import type { Detector } from 'file-type';

/** Readers take a header anywhere near the start, and some web forms do print a few bytes before it. */
export const latePdfHeader: Detector = {
  id: 'late-pdf-header',
  async detect(tokenizer) {
    const start = Buffer.alloc(32);
    await tokenizer.peekBuffer(start, { mayBeLess: true });
    return start.includes('%PDF-') ? { ext: 'pdf', mime: FILE_TYPES.pdf } : undefined;
  },
};
