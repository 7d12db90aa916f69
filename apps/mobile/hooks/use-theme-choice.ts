import { useSelector } from '@legendapp/state/react';
import { chooseTheme, themeChoice$, type ThemeChoice } from '@/services/theme';

export function useThemeChoice(): { choice: ThemeChoice; setChoice: (choice: ThemeChoice) => void } {
  return { choice: useSelector(themeChoice$), setChoice: chooseTheme };
}
