import { contentApi } from '@coaching/core/content/contract';
import { plansApi, type CoachPlan } from '@coaching/core/plans/contract';
import { DRAFT_EXERCISES, PLAN_LIMITS } from '@coaching/core/plans/plan-input';
import { DAY } from '@coaching/core/time/calendar';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import { makeArticle, makeExercise } from '../content/testing/builders';
import { day, editPlan, makePlan, row } from './testing/builders';

const server = await sharedServer();
const [coach, colleague] = [await server.coach(), await server.coach()];
const [member, lapsed] = [await server.member(), await server.lapsed()];

const squat = await makeExercise(coach, { title: 'Drep', equipment: ['barbell'] });
const lunge = await makeExercise(coach, { title: 'Výpad', equipment: ['dumbbell'] });
const dayOf = (...rows: object[]) =>
  day(null, 1, { exercises: rows.map((fields) => row({ contentId: squat.id, ...fields })) });

const listed = async (user = member) => (await user.call(plansApi.list, { query: { limit: 200 } })).items;
const trySave = (plan: Pick<CoachPlan, 'id'>, change: object, editor = coach) =>
  editor.attempt(plansApi.save, { params: plan, body: { ...plan, ...change } });

describe('a published plan', () => {
  test('reaches a member as written, with its exercises and substitutes', async () => {
    const days = [
      dayOf(
        { reps: '10/noha', note: '<b>Pomaly</b> "dole"', supersetWithNext: true },
        { substituteIds: [lunge.id] },
      ),
    ];
    const { id } = await makePlan(coach, { days });
    const plan = await member.call(plansApi.detail, { params: { id } });
    expect(plan).toMatchObject({ days, daysPerWeek: 1, equipment: ['barbell'], locked: false });
    expect(plan.library.map((card) => card.title).sort()).toEqual(['Drep', 'Výpad']);
    expect(plan).not.toHaveProperty('version');
  });

  test('shows a lapsed member its title and a lock, and nothing of its days', async () => {
    const { id } = await makePlan(coach, { description: 'Tajný postup' });
    expect(await listed(lapsed)).toContainEqual(expect.objectContaining({ id, locked: true }));
    expect(JSON.stringify(await listed(lapsed))).not.toMatch(/Tajný|exercises/);
    expect(await lapsed.attempt(plansApi.detail, { params: { id } })).toMatchObject({
      status: 403,
      body: { code: 'locked' },
    });
  });

  test('keeps its place in the list when edited, page after page', async () => {
    server.clock.advance(DAY);
    const older = await makePlan(coach);
    server.clock.advance(1000);
    const newer = await makePlan(coach);
    server.clock.advance(1000);
    await editPlan(coach, older, { title: 'Upravený' });
    const first = await member.call(plansApi.list, { query: { limit: 1 } });
    const second = await member.call(plansApi.list, { query: { limit: 1, cursor: first.nextCursor! } });
    expect([...first.items, ...second.items]).toMatchObject([
      { id: newer.id },
      { id: older.id, title: 'Upravený' },
    ]);
  });

  test('still works, and can be edited, after one of its exercises is retired', async () => {
    const old = await makeExercise(coach, { title: 'Žabák' });
    const plan = await makePlan(coach, { days: [dayOf({ contentId: old.id })] });
    await coach.call(contentApi.remove, { params: old });
    await editPlan(coach, plan, { weeks: 3 });
    expect(await member.call(plansApi.detail, { params: plan })).toMatchObject({
      weeks: 3,
      library: [{ title: 'Žabák' }],
    });
  });
});

test.each([
  ['draft', (plan: CoachPlan) => editPlan(coach, plan, { status: 'draft' }), true],
  ['removed plan', (plan: CoachPlan) => coach.call(plansApi.remove, { params: plan }), false],
])('a %s is hidden from members', async (_name, hide, coachSeesIt) => {
  const plan = await makePlan(coach);
  await hide(plan);
  expect((await listed()).map(({ id }) => id)).not.toContain(plan.id);
  expect((await member.attempt(plansApi.detail, { params: plan })).status).toBe(404);
  const { items } = await coach.call(plansApi.coachList, { query: { limit: 200 } });
  expect(items.some(({ id }) => id === plan.id)).toBe(coachSeesIt);
});

describe('publishing', () => {
  test('refuses a plan with no workout, which is fine as a draft', async () => {
    const plan = await makePlan(coach, { status: 'draft', days: [dayOf()] });
    const { status, body } = await trySave(plan, { status: 'published' });
    expect([status, body.message]).toEqual([400, expect.stringContaining('Prázdny plán')]);
  });

  test('names the exercises and substitutes that are still drafts', async () => {
    const hidden = await makeExercise(coach, { title: 'Zhyb', status: 'draft' });
    const spare = await makeExercise(coach, { title: 'Mostík', status: 'draft' });
    const days = [dayOf({ contentId: hidden.id }, { substituteIds: [spare.id] })];
    const { body } = await trySave(await makePlan(coach, { status: 'draft', days }), { status: 'published' });
    expect(body.fields[DRAFT_EXERCISES]).toMatch(/: Mostík, Zhyb\.$/);
  });
});

describe('two editors', () => {
  test('the second is refused, and the first one’s work stays', async () => {
    const plan = await makePlan(coach);
    await editPlan(colleague, plan, { title: 'Prvá' });
    expect(await trySave(plan, { title: 'Druhá' })).toMatchObject({
      status: 409,
      body: { code: 'conflict' },
    });
    expect(await coach.call(plansApi.coachDetail, { params: plan })).toMatchObject({
      title: 'Prvá',
      version: 2,
    });
  });

  test('of many saves at once, exactly one wins', async () => {
    const plan = await makePlan(coach);
    const replies = await Promise.all(['a', 'b', 'c', 'd'].map((title) => trySave(plan, { title })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('a save sent again after its reply was lost is no conflict', async () => {
    const plan = await makePlan(coach);
    const change = { title: 'Raz', days: [...plan.days].reverse() };
    expect([await editPlan(coach, plan, change), await editPlan(coach, plan, change)]).toMatchObject([
      { version: 2 },
      { version: 2 },
    ]);
  });

  test('a save does not bring a removed plan back', async () => {
    const plan = await makePlan(coach);
    await colleague.call(plansApi.remove, { params: plan });
    expect(await trySave(plan, {})).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('odstránil') },
    });
  });
});

describe('input', () => {
  const tryNew = (fields: object) =>
    trySave({ id: randomUUID() }, { title: 'Plán', weeks: 2, days: [], ...fields });
  const first = dayOf({});

  test.each<[string, object, string]>([
    ['no title', { title: ' ' }, 'title'],
    ['too many weeks', { weeks: 53 }, 'weeks'],
    ['a day past the last week', { days: [{ ...first, week: 3 }] }, 'weeks'],
    ['an eighth day', { days: [{ ...first, day: 8 }] }, 'days.0.day'],
    ['one day twice', { days: [first, dayOf({})] }, 'days'],
    ['one id twice in a week', { days: [first, { ...first, day: 2 }] }, 'days'],
    ['one row twice in a day', { days: [dayOf(...first.exercises, ...first.exercises)] }, 'days.0.exercises'],
    ['no sets', { days: [dayOf({ sets: 0 })] }, 'days.0.exercises.0.sets'],
    ['an unknown exercise', { days: [dayOf({ contentId: randomUUID() })] }, 'days'],
  ])('%s is refused', async (_name, fields, field) => {
    const { status, body } = await tryNew(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('an article is no exercise', async () => {
    expect((await tryNew({ days: [dayOf({ substituteIds: [(await makeArticle(coach)).id] })] })).status).toBe(
      400,
    );
  });

  test('the largest plan is saved, and one row more is refused', async () => {
    const full = () =>
      dayOf(...Array(PLAN_LIMITS.exercisesPerDay).fill({ note: 'Pomaly dole, rýchlo hore.' }));
    const count = PLAN_LIMITS.exercises / PLAN_LIMITS.exercisesPerDay;
    const days = Array.from({ length: count }, (_, index) => ({
      ...full(),
      week: (index % 52) + 1,
      day: Math.floor(index / 52) + 1,
    }));
    expect((await tryNew({ weeks: 52, days })).status).toBe(200);
    expect((await tryNew({ weeks: 52, days: [...days, first] })).body.message).toMatch(
      /najviac 5\s000 cvikov/,
    );
  });
});
