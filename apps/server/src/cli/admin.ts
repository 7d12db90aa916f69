import { checked } from '@coaching/core/http/check';
import { email } from '@coaching/core/http/fields';
import { runTask } from './tasks';

export async function createAdmin(typed: string): Promise<void> {
  const address = checked(email, typed);
  const link = await runTask('makeAdmin', address);
  console.log(`Správca ${address} si nastaví heslo cez tento odkaz (platí 24 hodín):\n${link}`);
}
