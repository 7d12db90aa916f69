import { checked } from '@coaching/core/http/check';
import { email } from '@coaching/core/http/fields';
import { makeAdmin } from '../features/account/first-admin';
import { withApp } from './with-app';

export async function createAdmin(typed: string): Promise<void> {
  const address = checked(email, typed);
  const link = await withApp((deps) => makeAdmin(deps, address));
  console.log(`Správca ${address} si nastaví heslo cez tento odkaz (platí 24 hodín):\n${link}`);
}
