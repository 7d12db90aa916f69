import { coachingApi } from '@coaching/core/coaching/contract';
import { setSuspended } from '../apps/server/src/features/moderation/suspensions';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, field, tab, text } from './testing/screen';

async function ask(page, words) {
  await button(page, 'Opýtať sa trénerky').click();
  await field(page, 'Vaša otázka').fill(words);
  await page.getByRole('checkbox').click();
  await button(page, 'Odoslať').click();
}

test('a member asks, the coach answers, and the answer reaches the feed', async ({
  page,
  server,
  newPhone,
}) => {
  await openAs(page, server, await server.member(), '/questions');
  await ask(page, 'Koľko mám spať?');
  await expect(text(page, 'Čaká na odpoveď')).toBeVisible();
  await expectSoundScreen(page, 'my-questions');

  const coach = await newPhone();
  await openAs(coach, server, await server.coach(), '/coach/questions');
  await button(coach, /Koľko mám spať/).click();
  await field(coach, 'Odpoveď').fill('Sedem až deväť hodín.');
  await coach.keyboard.press('Escape');
  await button(coach, /Koľko mám spať/).click();
  await expect(field(coach, 'Odpoveď')).toHaveValue('Sedem až deväť hodín.');
  await button(coach, 'Odoslať odpoveď').click();
  await expect(text(coach, 'Všetko je zodpovedané')).toBeVisible();

  await tab(page, 'Odpovede').click();
  await expect(text(page, 'Sedem až deväť hodín.')).toBeVisible();
  await expectSoundScreen(page, 'coach-answers');
});

test('a fourth open question is refused with the cause, kept, and goes through once there is room', async ({
  page,
  server,
}) => {
  const member = await server.member();
  const open = await Promise.all(
    ['A', 'B', 'C'].map((words) => member.call(coachingApi.ask, { body: { text: words } })),
  );
  await openAs(page, server, member, '/questions');
  await ask(page, 'Štvrtá');
  await expect(text(page, 'najviac 3 otvorené otázky')).toBeVisible();
  await (await server.coach()).call(coachingApi.reject, { params: open[0] });
  await button(page, 'Skúsiť znova').click();
  await expect(text(page, 'Zamietnutá')).toBeVisible();
  await expect(page.getByText('Štvrtá')).toHaveCount(1);
  await expect(button(page, 'Skúsiť znova')).toBeHidden();
});

test('a suspended member is told so before she writes a question', async ({ page, server }) => {
  const member = await server.member();
  await setSuspended(server.deps, member.id, true);
  for (const path of ['/ask-coach', '/ask-lawyer', '/profile']) {
    await openAs(page, server, member, path);
    await expect(text(page, 'Váš účet je pozastavený.')).toBeVisible();
  }
});
