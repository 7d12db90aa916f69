import { readFile } from 'node:fs/promises';
import { accountApi } from '@coaching/core/account/contract';
import { plansApi } from '@coaching/core/plans/contract';
import type { Page } from '@playwright/test';
import { makeExercise } from '../apps/server/src/features/content/testing/builders';
import { csv, workbook } from '../apps/server/src/features/imports/testing/files';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, goOffline, tab, text } from './testing/screen';
import { pickSheet } from './testing/sheets';

async function downloadBy(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return { name: (await download).suggestedFilename(), bytes: await readFile(await (await download).path()) };
}

test('a coach imports a workbook, matches a name, and exports the plan again', async ({ page, server }) => {
  const coach = await server.coach();
  for (const title of ['Mŕtvy ťah', 'Zhyb']) await makeExercise(coach, { title });
  await openAs(page, server, coach, '/coach/plans');
  await button(page, 'Importovať z tabuľky').click();

  await pickSheet(page, csv('niečo;iné'));
  await expect(text(page, /Nenašla sa hlavička tabuľky/)).toBeVisible();
  await expectSoundScreen(page, 'import-plan-refused');
  await pickSheet(page, await downloadBy(page, 'Stiahnuť šablónu'));
  await expect(text(page, 'Ukážkový plán')).toBeVisible();

  const rows = [
    ['Sila na jar'],
    ['Týždeň', 'Deň', 'Poradie', 'Cvik', 'Série', 'Opakovania', 'Prestávka', 'Video'],
    [1, 'Nohy', 'A1', 'MRTVY TAH', 3, new Date('2026-12-08'), '0 s', 'odkaz'],
    [null, null, 'A2', 'Pull-up', '2-3', 'max', '2 min'],
    [null, null, 'B', null, 3, 10],
    [2, 'Nohy', 'A', 'Farmárska chôdza', 3, '45 s'],
  ];
  await pickSheet(page, await workbook({ Plán: rows }));
  await expect(text(page, 'Vynechané stĺpce: Video.')).toBeVisible();
  await expect(page.getByText('3 × 8-12', { exact: true })).toBeVisible();
  await expectSoundScreen(page, 'import-plan-preview');

  await button(page, 'Skontrolovať').click();
  await expect(text(page, /Excel zmenil na dátum/)).toBeVisible();
  await expect(text(page, 'Riadok 5')).toBeVisible();
  await expectSoundScreen(page, 'import-plan-problems');

  await tab(page, 'Cviky (3)').click();
  await expect(text(page, /2 cviky nie sú v knižnici/)).toBeVisible();
  await page.getByRole('group', { name: 'Pull-up' }).getByRole('button', { name: 'Priradiť' }).click();
  await button(page, /Zhyb/).click();
  await expect(text(page, 'V knižnici ako Zhyb')).toBeVisible();
  await expectSoundScreen(page, 'import-plan-names');
  expect((await coach.call(plansApi.coachList)).items).toEqual([]);

  const goOnline = await goOffline(page);
  await button(page, 'Uložiť ako koncept').click();
  await expect(text(page, 'Skúste neskôr')).toBeVisible();
  await goOnline();
  await button(page, 'Uložiť ako koncept').click();
  await button(page, 'Možnosti plánu').click();
  const exported = await downloadBy(page, 'Exportovať uložený plán');
  expect(exported.name).toBe('sila-na-jar.csv');
  expect(exported.bytes.toString()).toMatch(
    /1;1;1a;Mŕtvy ťah;3;8–12;0 s.*\r\n1;1;1b;Zhyb;3;max;120 s.*\r\n2;1;1;Farmárska chôdza/,
  );
});

test('an admin previews a member list, settles its dates, and confirms it', async ({ page, server }) => {
  const user = await server.signUp({ email: 'zuzana@example.com' });
  await openAs(page, server, await server.admin(), '/coach/members');
  await button(page, 'Importovať zoznam členov').click();
  await expect(text(page, 'Členovia z vášho webu')).toBeVisible();
  await expectSoundScreen(page, 'import-members-start');

  const others = Array.from({ length: 1500 }, (_, n) => `clen${n}@example.com;31. 3. 2090`);
  await pickSheet(
    page,
    csv(
      'E-mail;Platí do',
      `${user.email};1/2/2090`,
      'byvala@example.com;1.1.2020',
      'bez-datumu@example.com;',
      ...others,
    ),
  );
  await expect(tab(page, 'Vynechané (2)')).toBeVisible();
  await page.getByRole('radio', { name: '1. februára' }).click();
  await expect(text(page, 'Platí do 1. februára 2090')).toBeVisible();
  await expectSoundScreen(page, 'import-members-preview');
  await tab(page, 'Vynechané (1)').click();
  await expect(text(page, 'Riadok 4')).toBeVisible();
  expect((await user.call(accountApi.me)).membership).toBeNull();

  await button(page, /^Importovať \(1\s502\)$/).click();
  await expect(page).toHaveURL(/id=/);
  await page.reload();
  await expect(text(page, 'Import je hotový')).toBeVisible({ timeout: 60_000 });
  await expectSoundScreen(page, 'import-members-done');
  expect((await user.call(accountApi.me)).membership).toMatchObject({
    source: 'web',
    expiresAt: '2090-02-01T23:00:00.000Z',
  });
});
