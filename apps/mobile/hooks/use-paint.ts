import { StyleSheet } from 'react-native';
import { palettes, type Colors } from '@/constants/theme';
import { useScheme } from './use-colors';

type Styles<Property extends string> = Record<keyof Colors, Record<Property, string>>;
type Paint = { ground: Styles<'backgroundColor'>; edge: Styles<'borderColor'>; ink: Styles<'color'> };

function paintOf(colors: Colors): Paint {
  const each = <Property extends string>(property: Property) =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { [property]: color }])),
    ) as object as Styles<Property>;
  return { ground: each('backgroundColor'), edge: each('borderColor'), ink: each('color') };
}

const PAINTS = { light: paintOf(palettes.light), dark: paintOf(palettes.dark) };

/** The theme's colours as ready styles, which cost far less to compare and apply than ones made while rendering. */
export function usePaint(): Paint {
  return PAINTS[useScheme()];
}
