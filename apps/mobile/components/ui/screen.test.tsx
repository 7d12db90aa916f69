import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { Button } from './button';
import { Screen, useScrollIntoView } from './screen';

jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn(), back: jest.fn(), replace: jest.fn() } }));

const fieldAt = (top) => ({ measureLayout: (_content, report) => report(0, top, 300, 48) });
const layout = (height) => ({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });

function moveKeyboard(change, screenY) {
  const event = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  return act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
}

beforeEach(() => jest.clearAllMocks());

test('the back button leads home when there is no history', () => {
  render(<Screen back title="Drep" />);
  router.canGoBack.mockReturnValueOnce(true).mockReturnValueOnce(false);
  fireEvent.press(screen.getByRole('button', { name: 'Späť' }));
  fireEvent.press(screen.getByRole('button', { name: 'Späť' }));
  expect(router.back).toHaveBeenCalledTimes(1);
  expect(router.replace.mock.calls).toEqual([['/']]);
});

test('the screen ends at the keyboard, and gets all its room back', async () => {
  render(<Screen title="Kalkulačka" />);
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  await act(async () => fireEvent(frame(), 'layout', layout(800)));
  await moveKeyboard('Show', 500);
  expect(frame().children[0]).toHaveStyle({ paddingBottom: 300 });
  // Android reports a hidden keyboard as ending above the system bars.
  await moveKeyboard('Hide', 750);
  expect(frame().children[0]).toHaveStyle({ paddingBottom: 0 });
});

test('a focused field that the keyboard would cover is scrolled clear of it', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(fieldAt(600));
  render(<Screen />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', layout(800));
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', layout(400));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 296 });
});

test('a form scrolls to a wrong field, leaving room for its label', () => {
  function Form() {
    const scrollIntoView = useScrollIntoView();
    return <Button label="Odoslať" onPress={() => scrollIntoView({ current: fieldAt(900) })} />;
  }
  render(
    <Screen>
      <Form />
    </Screen>,
  );
  fireEvent.press(screen.getByRole('button'));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 852 });
});
