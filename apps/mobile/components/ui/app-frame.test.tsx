import { act, render, screen } from '@testing-library/react-native';
import { confirm } from '@/services/confirm';
import { showToast } from '@/services/toast';
import { press } from '@/testing/steps';
import { AppFrame } from './app-frame';

function ask(title, onAnswer) {
  return act(async () => void confirm({ title, confirmLabel: 'Odstrániť' }).then(onAnswer));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<AppFrame />);
});

test.each([
  ['Odstrániť', true],
  ['Zrušiť', false],
  ['Zavrieť', false],
])('pressing %s answers a confirmation with %s and closes it', async (button, expected) => {
  const onAnswer = jest.fn();
  await ask('Naozaj?', onAnswer);
  await act(async () => press(button));
  expect(onAnswer.mock.calls).toEqual([[expected]]);
  expect(screen.queryByText('Naozaj?')).toBeNull();
});

test('a second confirmation declines the first and is answered on its own', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  await ask('Prvá?', first);
  await ask('Druhá?', second);
  expect(screen.getByText('Druhá?')).toBeOnTheScreen();
  await act(async () => press('Odstrániť'));
  expect([first.mock.calls, second.mock.calls]).toEqual([[[false]], [[true]]]);
});

test('a toast goes away when its action is taken', () => {
  const onPress = jest.fn();
  act(() => showToast({ text: 'Uložené', action: { label: 'Vrátiť späť', onPress } }));
  press('Vrátiť späť');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Uložené')).toBeNull();
});
