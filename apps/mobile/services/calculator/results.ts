import { calculatorApi, type CalcResult, type WeighIn } from '@coaching/core/calculator/contract';
import type { CalculatorInputs } from '@coaching/core/calculator/inputs';
import { randomUUID } from 'expo-crypto';
import { request } from '../api/client';
import { now } from '../clock';
import { outbox } from '../offline/outbox';
import { resourceOf } from '../offline/resources';

/** What the outbox carries: the device's own id and time make a late or repeated save arrive once. */
export type SentResult = CalculatorInputs & Pick<CalcResult, 'id' | 'createdAt'>;

const REFRESHES = { refreshes: [calculatorApi.results, calculatorApi.weighIns] };

export async function restoreResult(result: SentResult): Promise<void> {
  const { id, createdAt, sex, age, heightCm, weightKg, activity, goal } = result;
  const body = { id, createdAt, sex, age, heightCm, weightKg, activity, goal };
  await outbox.add(calculatorApi.save, { body }, REFRESHES);
}

export function saveResult(inputs: CalculatorInputs): Promise<void> {
  return restoreResult({ ...inputs, id: randomUUID(), createdAt: now().toISOString() });
}

export async function removeResult(id: string): Promise<void> {
  await outbox.add(calculatorApi.remove, { params: { id } }, REFRESHES);
}

/** Everything on the server, however little of the list has been shown. */
export async function fetchAllResults(): Promise<CalcResult[]> {
  const results: CalcResult[] = [];
  let cursor: string | undefined;
  do {
    const page = await request(calculatorApi.results, { query: { limit: 200, cursor } });
    results.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return results;
}

function without<List extends { items: WeighIn[] }>(list: List, id: string): List {
  return { ...list, items: list.items.filter((item) => item.id !== id) };
}

/** The outbox may deliver while no calculator screen is open, and the next look at it may be offline. */
export function keepResultCopies(): void {
  outbox.onDelivered(calculatorApi.save, (saved) =>
    resourceOf(calculatorApi.results).patch((page) => ({
      ...page,
      items: [saved, ...without(page, saved.id).items],
    })),
  );
  outbox.onDelivered(calculatorApi.remove, (_, { params }) => {
    resourceOf(calculatorApi.results).patch((page) => without(page, params.id));
    resourceOf(calculatorApi.weighIns).patch((list) => without(list, params.id));
  });
}
