/** A row's line of facts, without those that it lacks. */
export function joinMeta(...parts: (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
