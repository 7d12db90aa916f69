import { randomUUID } from 'node:crypto';
import { trainingApi } from '@coaching/core/training/contract';
import { makePlan } from '../apps/server/src/features/plans/testing/builders';
import { expect, openAs, test } from './testing/fixtures';
import { button, expectSoundScreen, inSheet, tab, text } from './testing/screen';
import { startTraining } from './testing/training';

const tick = (page, title: string) => page.getByRole('checkbox', { name: `Odcvičené: ${title}` });

test('the sample plans show their weeks, days and progress', async ({ page, server, demo }) => {
  await openAs(page, server, demo.member, '/fitness');
  await expect(button(page, /Ďalší tréning/)).toBeVisible();
  await expectSoundScreen(page, 'fitness');
  await tab(page, 'Plány').click();
  await expect(text(page, 'Váš plán')).toBeVisible();
  await expectSoundScreen(page, 'plans');
  await button(page, /Váš plán/).click();
  await expect(text(page, '16 / 24')).toBeVisible();
  await expectSoundScreen(page, 'plan');
  await button(page, 'Preskočiť').scrollIntoViewIfNeeded();
  await expectSoundScreen(page, 'plan-days');
});

test('a day is ticked off with one tap, undone and skipped, and a finished plan is repeated', async ({
  page,
  server,
}) => {
  const { member, plan, savedLogs } = await startTraining(server);
  await openAs(page, server, member, `/plans/${plan.id}`);
  await tick(page, 'Nohy').click();
  await expect(text(page, '1 / 4')).toBeVisible();
  await expect.poll(savedLogs).toMatchObject([{ week: 1, day: 1, dayTitle: 'Nohy' }]);
  await tick(page, 'Nohy').click();
  await expect.poll(savedLogs).toEqual([]);

  await button(page, 'Preskočiť').click();
  await tick(page, 'Stred').click();
  await page.getByRole('radio', { name: 'Týždeň 2' }).click();
  for (const title of ['Nohy', 'Stred']) await tick(page, title).click();
  await expect(text(page, 'Plán máte hotový · preskočené: 1')).toBeVisible();
  await button(page, 'Zopakovať plán').click();
  await expect(text(page, '2. kolo')).toBeVisible();
  await tick(page, 'Stred').click();
  await expect.poll(async () => (await savedLogs()).map(({ run }) => run)).toEqual([2, 1, 1, 1]);
});

test('switching plans asks first, and the old plan keeps its progress', async ({ page, server }) => {
  const { coach, member, plan } = await startTraining(server);
  const other = await makePlan(coach, { title: 'Iný plán', days: plan.days.slice(1) });
  await openAs(page, server, member, `/plans/${plan.id}`);
  await tick(page, 'Nohy').click();
  await expect(tick(page, 'Nohy')).toBeChecked();
  await page.goto(`${server.url}/plans/${other.id}`);
  await button(page, 'Prejsť na tento plán').click();
  await inSheet(page, 'Prejsť na tento plán').click();
  await expect(button(page, 'Cvičiť: Stred')).toBeVisible();
  await page.goto(server.url);
  await expect(button(page, /Ďalší tréning.*Iný plán/)).toBeVisible();
  await page.goto(`${server.url}/plans/${plan.id}`);
  await expect(tick(page, 'Nohy')).toBeChecked();
});

test('a lapsed member sees locks on the plans, and no workout opens', async ({ page, server }) => {
  const { workoutPath } = await startTraining(server);
  await openAs(page, server, await server.lapsed(), workoutPath);
  await expect(text(page, 'Len pre členov')).toBeVisible();
  await page.goto(`${server.url}/fitness?section=plans`);
  await button(page, /Silový základ.*Len pre členov/).click();
  await expect(page).toHaveURL(/paywall/);
});

test('a year-long plan keeps its weeks in one row, and opens at the week in hand', async ({
  page,
  server,
}) => {
  const plan = await makePlan(await server.coach(), { weeks: 52 });
  const member = await server.member();
  const body = { planId: plan.id, week: 40, day: 1, doneAt: new Date().toISOString() };
  await member.call(trainingApi.saveLog, { params: { id: randomUUID() }, body });
  await openAs(page, server, member, `/plans/${plan.id}`);
  await expect(page.getByRole('radio', { name: 'Týždeň 40', checked: true })).toBeInViewport();
  expect((await page.getByRole('radiogroup').boundingBox()).height).toBeLessThan(60);
  await expectSoundScreen(page, 'plan-long');
});
