import { makeRoom, writeMessage } from '../apps/server/src/features/community/testing/chat';
import { expect, openAs, test } from './testing/fixtures';
import { button, text } from './testing/screen';
import { finishEarly, logSets, startTraining } from './testing/training';

test('a set is logged without the features that a plain http address lacks', async ({ page, server }) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
    for (const name of ['wakeLock', 'serviceWorker']) Reflect.deleteProperty(Navigator.prototype, name);
  });
  const { member, workoutPath, savedLogs } = await startTraining(server);
  await openAs(page, server, member, workoutPath);
  await logSets(page, 1);
  await finishEarly(page);
  await expect.poll(async () => (await savedLogs())[0]?.sets.length).toBe(1);
});

test('the newest message stays in sight when the keyboard takes its room', async ({ page, server }) => {
  const [member, room] = [await server.member(), await makeRoom(server)];
  for (let number = 1; number <= 25; number++) await writeMessage(server, member, room, `Správa ${number}`);
  await openAs(page, server, member, `/rooms/${room.roomId}`);
  await expect(text(page, 'Správa 25')).toBeInViewport();
  await page.setViewportSize({ width: 360, height: 420 });
  await expect(text(page, 'Správa 25')).toBeInViewport({ ratio: 1 });
});

test('a tap beside a sheet closes it', async ({ page, server }) => {
  await openAs(page, server, await server.member(), '/fitness');
  await button(page, /: Všetko$/)
    .first()
    .click();
  await expect(button(page, 'Zavrieť')).toBeInViewport();
  await page.mouse.click(180, 100);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
