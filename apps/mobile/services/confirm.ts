import { observable, opaqueObject } from '@legendapp/state';

export type Confirmation = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};
type OpenConfirmation = Confirmation & { answer: (confirmed: boolean) => void };

export const openConfirmation$ = observable<OpenConfirmation | undefined>();

/** Asks in a sheet. Closing the sheet, or asking something else meanwhile, answers no. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  openConfirmation$.peek()?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      openConfirmation$.set(undefined);
      resolve(confirmed);
    };
    openConfirmation$.set(opaqueObject({ ...confirmation, answer }));
  });
}
