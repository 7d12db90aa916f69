import { describe, expect, it } from 'vitest';
import { readPlanFile, type SheetFile } from './read-files';
import { csv, workbook } from './testing/files';

/** A day a line: `week/day title: name sets×reps`, with `+` inside a superset. */
async function outline(file: SheetFile | Promise<SheetFile>) {
  const { plan } = await readPlanFile(await file);
  return plan.days.map(({ week, day, title, exercises }) => {
    const items = exercises.map(
      (item) => `${item.name} ${item.sets}×${item.reps}${item.supersetWithNext ? ' +' : ','}`,
    );
    return `${week ?? '*'}/${day}${title && ` ${title}`}: ${items.join(' ').slice(0, -1)}`;
  });
}

const HEAD = 'Cvik;Série;Opakovania';
const HEADS = HEAD.split(';');

describe('every way to lay out the same two weeks', () => {
  it.each<[string, SheetFile | Promise<SheetFile>]>([
    [
      'filled columns',
      csv(`Týždeň;Deň;${HEAD}`, '1;1;Drep;3;8', '1;1;Kľuk;2;9', '1;2;Zhyb;4;5', '2;1;Drep;4;6'),
    ],
    [
      'blanks below',
      csv(
        'Plán;;;',
        'Week,Day,Exercise,Sets,Reps',
        '1,1,Drep,3,8',
        ',,Kľuk,2,9',
        ',2,Zhyb,4,5',
        '2,1,Drep,4,6',
      ),
    ],
    [
      'words in columns',
      csv(
        `Týždeň;Deň;${HEAD}`,
        '1. týždeň;Deň 1;Drep;3;8',
        ';;Kľuk;2;9',
        ';2. deň;Zhyb;4;5',
        'T2;D1;Drep;4;6',
        'Spolu;;;13;',
      ),
    ],
    [
      'dividers',
      csv(
        HEAD,
        'Týždeň 1',
        'Deň 1',
        'Drep;3;8',
        'Kľuk;2;9',
        '--- DEŇ 2 ---',
        'Zhyb;4;5',
        'Week 2 – Day 1',
        'Drep;4;6',
      ),
    ],
    [
      'repeated headings',
      csv(
        'Týždeň 1',
        'Deň 1',
        HEAD,
        'Drep;3;8',
        'Kľuk;2;9',
        'Deň 2',
        HEAD,
        'Zhyb;4;5',
        'Týždeň;2',
        'Deň 1',
        HEAD,
        'Drep;4;6',
      ),
    ],
    ['a row per day', csv('Týždeň,Deň,Tréning', '1,1,Drep 3x8; Kľuk 2x9', ',2,4x5 Zhyb', '2,1,Drep: 4 x 6')],
    [
      'lines and commas in a cell',
      csv('Týždeň;Deň;Cviky', '1;1;Drep 3x8, Kľuk 2x9', '1;2;"- Zhyb 4x5\n"', '2;1;Drep (4x6)'),
    ],
    [
      'a space before each quote',
      csv('Týždeň, Deň, Cviky', '1, 1, "Drep 3x8, Kľuk 2x9"', '1,2,Zhyb 4x5', '2, 1, "Drep 4x6"'),
    ],
    [
      'a list that runs over its cell',
      csv('Týždeň;Deň;Cviky', '1;1;Drep 3x8; Kľuk 2x9', '1;2;Zhyb 4x5', '2;1;Drep 4x6'),
    ],
    [
      'one column',
      csv('Cviky', 'Týždeň 1', 'Deň 1', 'Drep 3x8', 'Kľuk 2x9', 'Deň 2', 'Zhyb 4x5', 'Týždeň 2', 'Drep 4x6'),
    ],
    [
      'headings on two rows',
      csv(
        'Týždeň;Deň;Cvik;Plán;',
        ';;;Série;Opak.',
        '1;1;Drep;3;8',
        ';;Kľuk;2;9',
        ';2;Zhyb;4;5',
        '2;1;Drep;4;6',
      ),
    ],
    [
      'a sheet per week',
      workbook({
        Pokyny: [['Pite vodu']],
        'Týždeň 1': [
          ['Deň', ...HEADS],
          [1, 'Drep', 3, 8],
          [null, 'Kľuk', 2, 9],
          [2, 'Zhyb', 4, 5],
        ],
        'Týždeň 2': [
          ['Deň', ...HEADS],
          [1, 'Drep', 4, 6],
        ],
      }),
    ],
    [
      'unnamed sheets',
      workbook({
        Hárok1: [
          ['Deň', ...HEADS],
          [1, 'Drep', 3, 8],
          [1, 'Kľuk', 2, 9],
          [2, 'Zhyb', 4, 5],
        ],
        Hárok2: [
          ['Deň', ...HEADS],
          [1, 'Drep', 4, 6],
        ],
      }),
    ],
    [
      'a sheet per day',
      workbook({
        'Deň 1': [
          ['Týždeň', ...HEADS],
          [1, 'Drep', 3, 8],
          [1, 'Kľuk', 2, 9],
          [2, 'Drep', 4, 6],
        ],
        'Deň 2': [
          ['Týždeň', ...HEADS],
          [1, 'Zhyb', 4, 5],
        ],
      }),
    ],
  ])('%s', async (_, file) => {
    expect(await outline(file)).toEqual(['1/1: Drep 3×8, Kľuk 2×9', '1/2: Zhyb 4×5', '2/1: Drep 4×6']);
  });
});

describe('days with names', () => {
  it.each<[string, SheetFile | Promise<SheetFile>]>([
    ['in the day column', csv(`Deň;${HEAD}`, 'Nohy;Drep;3;8', 'Chrbát;Zhyb;4;5')],
    ['in their own column', csv(`Deň;Zameranie;${HEAD}`, '1;Nohy;Drep;3;8', '2;Chrbát;Zhyb;4;5')],
    ['after a divider', csv(HEAD, 'Deň 1: Nohy', 'Drep;3;8', '2. deň;Chrbát', 'Zhyb;4;5')],
    ['as bare dividers', csv(HEAD, 'Nohy', 'Drep;3;8', 'Chrbát', 'Zhyb;4;5')],
    ['above repeated headings', csv('Môj plán', 'Nohy', HEAD, 'Drep;3;8', 'Chrbát', HEAD, 'Zhyb;4;5')],
    [
      'in the headings',
      csv('Deň 1 – Nohy;Série;Opak.', 'Drep;3;8', 'Deň 2 – Chrbát;Série;Opak.', 'Zhyb;4;5'),
    ],
    ['as sheets', workbook({ Nohy: [HEADS, ['Drep', 3, 8]], Chrbát: [HEADS, ['Zhyb', 4, 5]] })],
  ])('%s', async (_, file) => {
    expect(await outline(file)).toEqual(['*/1 Nohy: Drep 3×8', '*/2 Chrbát: Zhyb 4×5']);
  });

  it('may be dates', async () => {
    expect(await outline(csv(`Dátum;${HEAD}`, '4.1.2027;A;1;1', '6.1.2027;B;1;1'))).toEqual([
      '*/1 4.1.2027: A 1×1',
      '*/2 6.1.2027: B 1×1',
    ]);
  });

  it('number weekdays from Monday', async () => {
    expect(await outline(csv(`Deň;${HEAD}`, 'Pondelok;A;1;1', 'St;B;1;1', 'Št;C;1;1'))).toEqual([
      '*/1 Pondelok: A 1×1',
      '*/3 St: B 1×1',
      '*/4 Št: C 1×1',
    ]);
  });
});

it('reads weeks side by side, and a range of weeks', async () => {
  expect(await outline(csv('Deň;Cvik;Týždeň 1;Týždeň 2', '1;Drep;3x8;4x6'))).toEqual([
    '1/1: Drep 3×8',
    '2/1: Drep 4×6',
  ]);
  expect(await outline(csv(`Týždeň;${HEAD}`, '1-2;Drep;3;8'))).toEqual(['1/1: Drep 3×8', '2/1: Drep 3×8']);
});

it('fits days that are counted from the start into weeks', async () => {
  expect(await outline(csv(`Deň;${HEAD}`, '1;A;1;1', '9;B;1;1'))).toEqual(['1/1: A 1×1', '2/2: B 1×1']);
  expect(await outline(csv(`Týždeň;Deň;${HEAD}`, '1;1;A;1;1', '2;9;B;1;1'))).toEqual([
    '1/1: A 1×1',
    '2/1: B 1×1',
  ]);
});

it.each([
  csv(`Poradie;${HEAD}`, 'A1;A;1;1', 'A2;B;1;1', 'B1;C;1;1'),
  csv(`#;${HEAD}`, '2a;A;1;1', '2b;B;1;1', '3;C;1;1'),
  csv(HEAD, 'A1) A;1;1', 'A2) B;1;1', 'C;1;1'),
  csv(`${HEAD};Superséria`, 'A;1;1;x', 'B;1;1;x', 'C;1;1;'),
  csv('Deň,Cviky', '1,A 1x1 + B 1x1; C 1x1'),
])('finds a superset, form %#', async (file) => {
  expect(await outline(file)).toEqual(['*/1: A 1×1 + B 1×1, C 1×1']);
});

it("keeps text that is no exercise as the day's note, and orders a workout's parts", async () => {
  const file = csv('Day,Core,Main lifts,Cardio', '1,Plank 2x30 s,Squat 3x8,Walk', '2,,Take it easy,');
  expect(await outline(file)).toEqual(['*/1: Squat 3×8, Plank 2×30 s', '*/2: ']);
  expect((await readPlanFile(file)).plan.days.map(({ note }) => note)).toEqual(['Walk', 'Take it easy']);
});

it('reports what it leaves out, and reads the rest', async () => {
  const rows = [
    ['Sila'],
    ['Týždeň', ...HEADS, 'Video'],
    [1, null, 3, 8],
    [1, 'Drep', 3, 8, 'odkaz'],
    [99, 'Kľuk', 3, 8],
    [null, 'Zhyb', 3, 8],
    [2, 'Výpad', 3, 8],
  ];
  const file = await workbook({ Plán: rows, Strava: [['Raňajky']] });
  expect(await outline(file)).toEqual(['1/1: Drep 3×8', '2/1: Výpad 3×8']);
  expect(await readPlanFile(file)).toMatchObject({
    plan: { title: 'Sila', weeks: 2 },
    problems: [
      { sheet: 'Plán', row: 3, message: expect.stringContaining('nemá názov cviku') },
      { row: 5, message: expect.stringContaining('od 1 do 52') },
      { row: 6 },
    ],
    ignoredColumns: ['Video'],
    ignoredSheets: ['Strava'],
  });
});

it.each([
  ['no headings', csv('Drep;3;8'), /hlavička.*šablóna/],
  ['days as columns', csv('Pondelok;Streda', 'Drep 3x8;Zhyb 3x5'), /hlavička.*šablóna/],
  ['tables side by side', csv(`${HEAD};;${HEAD}`, 'Drep;3;8;;Zhyb;3;5'), /^Riadok 1: .*vedľa seba/],
  [
    'sets and reps under each week',
    csv('Cvik;Týždeň 1;;Týždeň 2;', ';Série;Opak.;Série;Opak.', 'Drep;3;8;4;6'),
    /vedľa seba/,
  ],
  ['a row per set', csv('Cvik;Séria;Opakovania', 'Drep;1;8', 'Drep;2;8'), /každú sériu/],
  ['no exercises', csv(HEAD), /žiadny cvik/],
  ['an endless day', csv(HEAD, ...Array(41).fill('Drep;3;8')), /^Riadok 42: .*40 cvikov/],
])('refuses %s with the cause', async (_, file, cause) => {
  await expect(readPlanFile(file)).rejects.toThrow(cause);
});
