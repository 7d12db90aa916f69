export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  locked: 403,
  forbidden: 403,
  suspended: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  tooMany: 429,
  failed: 500,
  unavailable: 503,
  storageFull: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Messages by field name; a nested field is named by its dotted path. */
export type FieldErrors = Record<string, string>;

/** A "no" with a Slovak message that is fit to show. It travels as `{code, message, fields?}`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields: FieldErrors | undefined;

  constructor(code: RefusalCode, message: string, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  /** The same request may succeed later without anyone changing it. */
  get isTemporary(): boolean {
    return this.code === 'tooMany' || REFUSAL_STATUS[this.code] >= 500;
  }
}

export function fieldRefusal(field: string, message: string, code: RefusalCode = 'invalid'): Refusal {
  return new Refusal(code, message, { [field]: message });
}

export function found<Value>(value: Value | null | undefined, message = 'Položka sa nenašla.'): Value {
  if (value === null || value === undefined) throw new Refusal('notFound', message);
  return value;
}
