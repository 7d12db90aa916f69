import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Colors } from '@/constants/theme';
import { useScheme } from './use-colors';

type Paint = Record<'ground' | 'edge' | 'ink', Record<keyof Colors, TextStyle>>;

function paintOf(colors: Colors): Paint {
  const each = (property: 'backgroundColor' | 'borderColor' | 'color') =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { [property]: color }])),
    ) as object as Paint['ink'];
  return { ground: each('backgroundColor'), edge: each('borderColor'), ink: each('color') };
}

const PAINTS = { light: paintOf(palettes.light), dark: paintOf(palettes.dark) };

/** The theme's colours as ready styles, which cost far less to compare and apply than ones made while rendering. */
export function usePaint(): Paint {
  return PAINTS[useScheme()];
}
