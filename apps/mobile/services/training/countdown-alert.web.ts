/** A browser cannot schedule a notification. */
export function setCountdownAlert(): void {}
