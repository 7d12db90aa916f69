/** A browser saves files where its user says, so the app holds none. */
export async function forgetFiles(): Promise<void> {}
