let correction = 0;

/** The time that access and new entries go by. */
export function now(): Date {
  return new Date(Date.now() + correction);
}

export function correctClock(serverTime: string): void {
  correction = Date.parse(serverTime) - Date.now();
}
