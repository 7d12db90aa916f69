const LABEL_BEFORE_NAME = /^(?:([A-Z]\d\d?|\d\d?[a-hA-H])[.):]?|(?:\d\d?|[A-Z])[.)]|[-–•*])\s+(?=\S)/;

/** `A1` and `A2` are both of group `a`; `2a` and `2b` of group `2`. Neighbours in one group are a superset. */
export function groupOf(label: string): string | null {
  const [, letter, number, whole] =
    /^(?:([a-z]) ?\.?\d+|(\d+) ?\.?[a-z]|(.+?))[.):]?$/.exec(label.toLowerCase()) ?? [];
  return letter ?? number ?? whole ?? null;
}

/** `A1. Drep` as its label and name. A bullet or a plain number is dropped. */
export function splitLabel(text: string): { label: string; name: string } {
  const [prefix = '', label = ''] = LABEL_BEFORE_NAME.exec(text) ?? [];
  return { label, name: text.slice(prefix.length) };
}
