import type { Question } from './options';

/** Why one row cannot be imported. Returned rather than thrown, since a list may hold thousands. */
export class RowFault {
  readonly message: string;
  /** The option that would settle it. */
  readonly question: Question | undefined;

  constructor(message: string, question?: Question) {
    this.message = message;
    this.question = question;
  }
}
