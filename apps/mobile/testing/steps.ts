import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets fake time run, and the screen follow. */
export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
