import { calculatorApi } from '@coaching/core/calculator/contract';
import { calculate } from '@coaching/core/calculator/energy';
import { aMan } from '@coaching/core/calculator/testing/samples';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { keepResultCopies, removeResult, saveResult } from '@/services/calculator/results';
import { outbox } from '@/services/offline/outbox';
import { startFakeServer } from '@/testing/fake-server';
import { CalculatorPane } from './calculator-pane';

const field = (label) => screen.getByLabelText(label);

async function signIn(items = []) {
  const server = await startFakeServer();
  server.on(calculatorApi.results, () => ({ items, nextCursor: null }));
  server.on(calculatorApi.save, ({ body }) => ({ ...body, ...calculate(body) }));
  server.on(calculatorApi.remove, () => undefined);
  await server.signIn();
  return server;
}

const stored = {
  ...aMan,
  ...calculate(aMan),
  id: '00000000-0000-4000-8000-000000000001',
  createdAt: '2020-01-01T08:00:00.000Z',
};

test('the fields ask for number keypads, read a comma, and complain only once they are left', async () => {
  await signIn([stored]);
  render(<CalculatorPane />);
  await screen.findByText('BMR 1 780');
  expect(['Vek', 'Výška', 'Hmotnosť'].map((label) => field(label).props.inputMode)).toEqual([
    'numeric',
    'decimal',
    'decimal',
  ]);

  await act(async () => fireEvent.changeText(field('Hmotnosť'), '7'));
  expect(screen.queryByText(/\d\skcal|(BMR|TDEE) \d/)).toBeNull();
  expect(screen.queryByText(/od 35 do 250/)).toBeNull();
  fireEvent(field('Hmotnosť'), 'blur');
  expect(screen.getByText(/od 35 do 250/)).toBeTruthy();

  await act(async () => fireEvent.changeText(field('Hmotnosť'), '72,5'));
  expect(screen.getByText('BMR 1 705')).toBeTruthy();
});

test('what was delivered while the calculator was closed is there when it opens offline', async () => {
  const server = await signIn([stored]);
  keepResultCopies();
  render(<CalculatorPane />);
  await screen.findByText('BMR 1 780');
  screen.unmount();

  await saveResult({ ...aMan, weightKg: 79 });
  await removeResult(stored.id);
  await waitFor(() => expect(outbox.entries()).toEqual([]));
  server.reachable = false;
  render(<CalculatorPane />);
  expect(await screen.findByText('BMR 1 770')).toBeTruthy();
  expect(await screen.findByRole('button', { name: 'Uložené v histórii' })).toBeTruthy();
});
