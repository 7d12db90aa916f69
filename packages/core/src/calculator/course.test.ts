import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { WeighIn } from './contract';
import { courseOf, weighDays, type Course } from './course';
import { aWeighIn } from './testing/samples';

const course = (results: WeighIn[]) => courseOf(weighDays(results));
const steady = (weeklyKg: number, balance: number) =>
  [0, 7, 14, 21].map((day) => aWeighIn(day, 80 + (weeklyKg * day) / 7, balance));

test('a steady loss of 0.9 kg over three weeks is 0.3 kg a week', () => {
  const daily = Array.from({ length: 22 }, (_, day) =>
    aWeighIn(day, Number((80 - (0.9 * day) / 21).toFixed(1))),
  );
  expect(course(daily)).toMatchObject({
    from: '2027-03-01',
    to: '2027-03-22',
    weeklyKg: -0.3,
    plannedWeeklyKg: -0.45,
  });
  expect(course(steady(-0.3, -500))).toMatchObject({
    weeklyKg: -0.3,
    fromKg: expect.closeTo(80),
    toKg: expect.closeTo(79.1),
  });
});

test('a known slope is recovered from noisy, unevenly spaced weights', () => {
  const noise = fc.noBias(fc.integer({ min: -5, max: 5 }));
  const readings = fc.array(fc.tuple(fc.integer({ min: 1, max: 5 }), noise), {
    minLength: 56,
    maxLength: 56,
  });
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 100 }), readings, (hundredths, steps) => {
      let day = 0;
      const results = steps.map(([gap, tenths]) =>
        aWeighIn((day += gap), 100 + (hundredths / 700) * day + tenths / 10),
      );
      expect(Math.abs((course(results) as Course).weeklyKg - hundredths / 100)).toBeLessThan(0.12);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('a result at 00:20 in Bratislava belongs to that day, in winter and in summer', () => {
  const times = ['2027-01-05T23:20:00Z', '2027-07-05T22:20:00Z'];
  const days = weighDays(times.map((createdAt) => ({ ...aWeighIn(0, 80), createdAt })));
  expect(days.map(({ day }) => day)).toEqual(['2027-01-06', '2027-07-06']);
});

test('the last result of a day stands for it, in whatever order they come', () => {
  expect(weighDays([aWeighIn(0.1, 82), aWeighIn(0, 92)])).toMatchObject([{ weightKg: 82, results: 2 }]);
});

test.each([
  [[], 3, 14],
  [[0], 2, 14],
  [[0, 30], 1, 0],
  [[0, 5, 13], 0, 1],
])('results on days %j lack %d results and %d days', (days, missingResults, missingDays) => {
  expect(course(days.map((day) => aWeighIn(day, 80)))).toEqual({ missingResults, missingDays });
});

test('three results over exactly 14 days are enough', () => {
  expect(course([0, 0.1, 14].map((day) => aWeighIn(day, 80, 0)))).toMatchObject({
    weeklyKg: 0,
    verdict: 'onCourse',
  });
});

test('of 2,000 results the last eight weeks decide', () => {
  const results = Array.from({ length: 2000 }, (_, day) =>
    aWeighIn(day, day < 1900 ? 60 + day / 100 : 79 - (day - 1900) / 14),
  );
  expect(course(results)).toMatchObject({ weeklyKg: -0.5, verdict: 'onCourse' });
});

test('rare weighing reaches back as far as it must', () => {
  const results = [aWeighIn(-300, 50), aWeighIn(0, 90), aWeighIn(70, 85), aWeighIn(140, 80)];
  expect(course(results)).toMatchObject({ from: '2027-03-01', weeklyKg: -0.5 });
});

test('a weight that follows changing targets exactly is on course', () => {
  const results = [
    aWeighIn(0, 80, -550),
    aWeighIn(14, 79, -550),
    aWeighIn(28, 78, 275),
    aWeighIn(56, 79, 275),
  ];
  const { weeklyKg, plannedWeeklyKg } = course(results) as Course;
  expect(weeklyKg).toBeLessThan(0);
  expect(plannedWeeklyKg).toBe(weeklyKg);
});

test.each([
  [-0.25, -500, 'onCourse'],
  [-0.2, -500, 'slower'],
  [0, -500, 'slower'],
  [-0.9, -500, 'faster'],
  [0.3, -500, 'rising'],
  [0.1, 0, 'onCourse'],
  [0.3, 0, 'rising'],
  [-0.3, 0, 'falling'],
  [0.7, 300, 'faster'],
  [-0.2, 300, 'falling'],
])('%d kg a week on a balance of %d kcal is %s', (weeklyKg, balance, verdict) => {
  expect(course(steady(weeklyKg, balance))).toMatchObject({ verdict });
});
