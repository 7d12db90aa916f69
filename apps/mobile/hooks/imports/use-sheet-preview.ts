import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { messageOf } from '@/services/api/client';
import { showFailure } from '@/services/failure';
import { pickDocuments } from '@/services/uploads/documents';
import type { PickedFile } from '@/services/uploads/picked-file';

interface Reading<Preview, Options> {
  /** New for each picked file. */
  id: string;
  file: PickedFile;
  options: Partial<Options>;
  preview?: Preview;
  error?: string;
  busy: boolean;
}

export interface SheetPreview<Preview, Options = object> {
  reading: Reading<Preview, Options> | undefined;
  pick(): Promise<void>;
  /** Reads the same file again, and shows the earlier preview meanwhile. */
  reread(options?: Partial<Options>): Promise<void>;
}

export function useSheetPreview<Preview, Options = object>(
  read: (file: PickedFile, options: Partial<Options>) => Promise<Preview>,
): SheetPreview<Preview, Options> {
  const [reading, setReading] = useState<Reading<Preview, Options>>();
  const turn = useRef(0);

  async function start(next: Omit<Reading<Preview, Options>, 'busy'>): Promise<void> {
    const mine = ++turn.current;
    setReading({ ...next, error: undefined, busy: true });
    const outcome = await read(next.file, next.options).then(
      (preview) => ({ preview, error: undefined }),
      (error: unknown) => ({ preview: undefined, error: messageOf(error) }),
    );
    if (mine === turn.current) setReading({ ...next, ...outcome, busy: false });
  }

  return {
    reading,
    async pick() {
      // Any type is offered: phones and Windows each call a CSV file something else, and the server goes by the bytes.
      const [file] = (await pickDocuments().catch(showFailure)) ?? [];
      if (file) await start({ id: randomUUID(), file, options: {} });
    },
    async reread(options) {
      if (reading) await start({ ...reading, options: { ...reading.options, ...options } });
    },
  };
}
