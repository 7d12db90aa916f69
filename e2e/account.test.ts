import { accountApi } from '@coaching/core/account/contract';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, field, goOffline, signIn, tab, text } from './testing/screen';

test('a member signs in, stays signed in over a reload, and leaves nothing behind on signing out', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await signIn(page, server, { ...member, password: 'nesprávne' });
  await expect(text(page, 'Nesprávny e-mail alebo heslo.')).toBeVisible();
  await expectSoundScreen(page, 'sign-in');

  await signIn(page, server, { ...member, email: ` ${member.email.toUpperCase()} ` });
  await tab(page, 'Profil').click();
  await page.reload();
  await expect(text(page, member.email)).toBeVisible();
  await expectSoundScreen(page, 'profile');

  await button(page, 'Odhlásiť sa').click();
  await expect(text(page, 'Vitajte späť')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('v1/'))))
    .toEqual([]);
});

test('the register form links to the terms, and marks each wrong field and a taken address', async ({
  page,
  server,
}) => {
  const { email } = await server.signUp();
  server.deps.settings.TERMS_URL = `${server.url}/v1/health?terms`;
  await page.goto(`${server.url}/register`);
  const opening = page.context().waitForEvent('page');
  await text(page, 'Prečítať si podmienky').click();
  await expect(await opening).toHaveURL(server.deps.settings.TERMS_URL);
  await page.bringToFront();
  await button(page, 'Vytvoriť účet').click();
  await expect(text(page, 'Zadajte meno.')).toBeVisible();
  await expect(text(page, 'Heslo musí mať aspoň 8 znakov.')).toBeVisible();
  await expectSoundScreen(page, 'register');

  await field(page, 'Meno').fill('Jana');
  await expect(text(page, 'Zadajte meno.')).toBeHidden();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Heslo').fill('dlhé-heslo');
  await page.getByRole('checkbox').click();
  await button(page, 'Vytvoriť účet').click();
  await expect(text(page, 'Účet s týmto e-mailom už existuje')).toBeVisible();
});

test('a forgotten password is set anew through the link on the mailbox page', async ({ page, server }) => {
  const member = await server.member();
  await page.goto(server.url);
  await text(page, 'Zabudli ste heslo?').click();
  await expect(text(page, 'Obnova hesla')).toBeVisible();
  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Poslať odkaz').click();
  await expect(text(page, 'Pozrite si e-mail')).toBeVisible();

  await expect.poll(() => server.mailbox.some(({ text }) => text.includes('token='))).toBe(true);
  await page.goto(`${server.url}/demo/mail`);
  await page.getByRole('link', { name: 'token=' }).click();
  await field(page, 'Nové heslo').fill('celkom-nové');
  await button(page, 'Uložiť heslo').click();
  await expect(tab(page, 'Profil')).toBeVisible();
  await server.visitor.call(accountApi.signIn, { body: { email: member.email, password: 'celkom-nové' } });
});

test('a refused token signs the user out', async ({ page, server }) => {
  const member = await server.member();
  await openAs(page, server, member);
  await expect(tab(page, 'Profil')).toBeVisible();
  await member.call(accountApi.signOut);
  await page.reload();
  await expect(text(page, 'Vitajte späť')).toBeVisible();
});

test('an unreachable server says "Skúste neskôr", and the retry goes through', async ({ page, server }) => {
  const member = await server.member();
  await page.goto(server.url);
  const goOnline = await goOffline(page);
  await signIn(page, server, member);
  await expect(text(page, 'Skúste neskôr')).toBeVisible();
  await goOnline();
  await button(page, 'Skúsiť znova').click();
  await expect(tab(page, 'Profil')).toBeVisible();
});
