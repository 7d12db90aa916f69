import { communityApi } from '@coaching/core/community/contract';
import { makeRoom } from '../apps/server/src/features/community/testing/chat';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, field, goOffline, tab, text } from './testing/screen';
import { finishEarly, logButton, logSets, startTraining } from './testing/training';

test('a post to a room that was deleted meanwhile is shown with its words and the reason', async ({
  page,
  server,
}) => {
  const { roomId } = await makeRoom(server);
  const admin = await server.admin();
  await openAs(page, server, await server.member(), `/rooms/${roomId}`);
  await expect(text(page, 'Napíšte prvú.')).toBeVisible();
  const goOnline = await goOffline(page);
  await page.reload();
  await field(page, 'Správa').fill('Kto ide v sobotu behať?');
  await button(page, 'Odoslať').click();
  await expect(text(page, 'čaká na odoslanie')).toBeVisible();
  await page.goto(`${server.url}/community`);
  await admin.call(communityApi.deleteRoom, { params: { id: roomId } });
  await goOnline();

  await expect(text(page, '1 položku sa nepodarilo odoslať.')).toBeVisible();
  await expectSoundScreen(page, 'refused-banner');
  await button(page, 'Zobraziť neodoslané').click();
  await expect(text(page, 'Kto ide v sobotu behať?')).toBeVisible();
  await expect(text(page, 'Táto miestnosť neexistuje.')).toBeVisible();
  await expectSoundScreen(page, 'unsent');
  await button(page, 'Zahodiť').click();
  await expect(text(page, 'Všetko je vybavené')).toBeVisible();
});

test('signing out warns of a workout under way and of a typed message, and not once both are done', async ({
  page,
  server,
}) => {
  const { member, workoutPath, savedLogs } = await startTraining(server);
  const { roomId } = await makeRoom(server);
  await openAs(page, server, member, workoutPath);
  await logSets(page, 1);
  await expect(logButton(page, 2)).toBeVisible();
  await page.goto(`${server.url}/rooms/${roomId}`);
  await field(page, 'Správa').fill('Rozpísané');
  await page.goto(`${server.url}/profile`);
  await button(page, 'Odhlásiť sa').click();
  await expect(text(page, /nedokončený tréning.*rozpísané texty/)).toBeVisible();
  await expectSoundScreen(page, 'sign-out-warning');
  await button(page, 'Zrušiť').click();

  await page.goto(`${server.url}/rooms/${roomId}`);
  await field(page, 'Správa').fill('');
  await page.goto(server.url + workoutPath);
  await finishEarly(page);
  await expect.poll(savedLogs).toMatchObject([{ status: 'done' }]);
  await expect(text(page, 'čaká na odoslanie')).toBeHidden();
  await button(page, 'Hotovo').click();
  await tab(page, 'Profil').click();
  await button(page, 'Odhlásiť sa').click();
  await expect(text(page, 'Vitajte späť')).toBeVisible();
});

test('a half-written legal question outlives the app, until it is sent or discarded', async ({
  page,
  server,
}) => {
  await openAs(page, server, await server.member(), '/legal');
  const ask = () => button(page, 'Opýtať sa právnika').click();
  await ask();
  await field(page, 'Nadpis').fill('Kaucia');
  await field(page, 'Opis situácie').fill('Nevrátili mi ju.');
  await page.reload();
  await expect(field(page, 'Nadpis')).toHaveValue('Kaucia');
  await expect(field(page, 'Opis situácie')).toHaveValue('Nevrátili mi ju.');
  await button(page, 'Odoslať').click();
  await expect(text(page, 'Čaká na odpoveď')).toBeVisible();

  await ask();
  await expect(field(page, 'Opis situácie')).toHaveValue('');
  await field(page, 'Nadpis').fill('Omyl');
  await button(page, 'Späť').click();
  await button(page, 'Zahodiť').click();
  await ask();
  await expect(field(page, 'Nadpis')).toHaveValue('');
});
