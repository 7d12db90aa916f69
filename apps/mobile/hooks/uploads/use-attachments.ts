import type { Uploaded } from '@coaching/core/uploads/contract';
import type { Purpose } from '@coaching/core/uploads/purposes';
import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { createUploadQueue, isUnderWay, type Transfer } from '@/services/uploads/queue';
import { useFilePickers, type FilePickers } from './use-file-pickers';

export interface Attachments extends FilePickers {
  transfers: Transfer[];
  /** Those that have arrived, in the order picked. */
  uploads: Uploaded[];
  ids: string[];
  isSending: boolean;
  /** Some file is on its way or has failed, so saving now would leave it out. */
  isIncomplete: boolean;
  isFull: boolean;
  retry(key: string): void;
  remove(key: string): void;
  clear(): void;
}

interface Options {
  /** For documents. A picture or a video is always one, and a new pick replaces it. */
  most?: number;
  /** For a form that holds the files itself: each is handed over as it arrives, and leaves this list. */
  onUploaded?: (upload: Uploaded) => void;
}

/** Files that are sent as soon as they are picked. Show them with `AttachmentList`. Leaving the screen cancels them. */
export function useAttachments(purpose: Purpose, { most = 1, onUploaded }: Options = {}): Attachments {
  const [queue] = useState(() => createUploadQueue<Uploaded>(purpose, (upload) => upload));
  const transfers = useSelector(queue.transfers.get);
  useEffect(() => queue.clear, [queue]);

  useEffect(() => {
    if (!onUploaded) return;
    for (const { key, result } of queue.transfers.peek()) {
      if (!result) continue;
      queue.remove(key);
      onUploaded(result);
    }
  }, [queue, transfers, onUploaded]);

  // A file that can never pass takes no place, and makes way for the next pick.
  const isHopeless = ({ failure }: Transfer): boolean => failure?.canRetry === false;
  const replaces = purpose !== 'legal' && purpose !== 'content';
  const room = replaces ? 1 : most - transfers.filter((transfer) => !isHopeless(transfer)).length;
  const pickers = useFilePickers(purpose, room, (files) => {
    for (const transfer of queue.transfers.peek())
      if (replaces || isHopeless(transfer)) queue.remove(transfer.key);
    queue.add(files);
  });

  const uploads = transfers.flatMap(({ result }) => result ?? []);
  return {
    ...pickers,
    transfers,
    uploads,
    ids: uploads.map(({ id }) => id),
    isSending: transfers.some(isUnderWay),
    isIncomplete: uploads.length < transfers.length,
    isFull: room <= 0,
    retry: queue.retry,
    remove: queue.remove,
    clear: queue.clear,
  };
}
