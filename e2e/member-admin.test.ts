import { accountApi } from '@coaching/core/account/contract';
import { isLetIn } from '../apps/server/src/features/membership/testing/accounts';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, field, text } from './testing/screen';

test('an admin finds a lapsed member, grants days, ends the grant and gives a role', async ({
  page,
  server,
}) => {
  const member = await server.lapsed({ displayName: 'Žofia Krátka', email: 'zofia@example.com' });
  await openAs(page, server, await server.admin(), '/coach/members');
  await expect(text(page, 'Žofia Krátka')).toBeVisible();
  await expect(text(page, 'nájdete podľa celého e-mailu')).toBeVisible();
  await expectSoundScreen(page, 'members');
  await page.getByRole('searchbox').fill('kratka');
  await expect(text(page, 'Skúšobný účet')).toBeHidden();
  await text(page, 'Žofia Krátka').click();

  await button(page, 'Darovať dni').click();
  await button(page, 'Darovať').click();
  await expect(text(page, 'Uveďte dôvod.')).toBeVisible();
  await expectSoundScreen(page, 'member-grant');
  await field(page, 'Dôvod').fill('Náhrada za výpadok');
  await button(page, 'Darovať').click();
  await expect(text(page, 'Darované členstvo')).toBeVisible();
  expect(await isLetIn(member)).toBe(true);
  await expectSoundScreen(page, 'member');

  await button(page, 'Ukončiť').click();
  await field(page, 'Dôvod').fill('Omyl');
  await button(page, 'Ukončiť hneď').click();
  await expect.poll(() => isLetIn(member)).toBe(false);

  await page.getByRole('checkbox', { name: 'Právnik' }).click();
  await expect(text(page, 'odpovedá na právne otázky')).toBeVisible();
  await button(page, 'Prideliť').click();
  await expect(page.getByRole('checkbox', { name: 'Právnik' })).toBeChecked();
  expect((await member.call(accountApi.me)).roles).toContain('lawyer');
  await text(page, 'Náhrada za výpadok').scrollIntoViewIfNeeded();
  await expectSoundScreen(page, 'member-timeline');
});

test('the only admin is told why she cannot give up the role', async ({ page, server }) => {
  const admin = await server.admin();
  await openAs(page, server, admin, `/coach/members/detail?email=${admin.email}`);
  await page.getByRole('checkbox', { name: 'Správca' }).click();
  await button(page, 'Odobrať').click();
  await expect(text(page, 'Posledného správcu nemožno odobrať')).toBeVisible();
});
