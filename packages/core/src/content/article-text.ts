export interface TextBlock {
  kind: 'heading' | 'point' | 'paragraph';
  text: string;
}

const MARKS = { heading: /^#{1,3}\s+/, point: /^[-–•*]\s+/ };

/** Each line is a block: `# ` starts a heading, and a dash or a bullet an item of a list. Nothing else is markup. */
export function blocksOf(body: string): TextBlock[] {
  const lines = body.split(/[\r\n]+/).map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const kind = (['heading', 'point'] as const).find((name) => MARKS[name].test(line));
    return kind ? { kind, text: line.replace(MARKS[kind], '') } : { kind: 'paragraph', text: line };
  });
}

/** The steps of a list that was typed or pasted a line each, without the numbers and bullets that came along. */
export function stepsOf(typed: string): string[] {
  return blocksOf(typed).map(({ text }) => text.replace(/^\d{1,2}[.)]\s+(?=\p{Lu})/u, ''));
}
