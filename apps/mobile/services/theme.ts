import { computed, observable } from '@legendapp/state';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import type { Scheme } from '@/constants/theme';

export type ThemeChoice = Scheme | 'system';

const STORAGE_KEY = 'theme';

const systemIsDark$ = observable(Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => systemIsDark$.set(colorScheme === 'dark'));

export const themeChoice$ = observable<ThemeChoice>('system');

export const scheme$ = computed((): Scheme => {
  const choice = themeChoice$.get();
  if (choice !== 'system') return choice;
  return systemIsDark$.get() ? 'dark' : 'light';
});

function apply(choice: ThemeChoice): void {
  themeChoice$.set(choice);
  // The keyboard and the pickers are the system's, and must be told as well.
  if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

/** Where storage fails, the choice still holds until the app closes. */
export function chooseTheme(choice: ThemeChoice): void {
  apply(choice);
  AsyncStorage.setItem(STORAGE_KEY, choice).catch(() => undefined);
}

export async function restoreThemeChoice(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  if (stored === 'light' || stored === 'dark') apply(stored);
}
