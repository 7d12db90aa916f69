import { StyleSheet } from 'react-native';
import { palettes, type Colors } from '@/constants/theme';
import { useScheme } from './use-colors';

type Styles<Property extends string> = Record<keyof Colors, Record<Property, string>>;
type Paint = {
  ground: Styles<'backgroundColor'>;
  edge: Styles<'borderColor'>;
  ink: Styles<'color'>;
  /** Doubles a field's edge without moving what is in it. */
  ring: Record<'primary' | 'error', { boxShadow: string }>;
};

function paintOf(colors: Colors): Paint {
  const each = <Property extends string>(property: Property) =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { [property]: color }])),
    ) as object as Styles<Property>;
  const ring = (color: string) => ({ boxShadow: `inset 0 0 0 1px ${color}` });
  return {
    ground: each('backgroundColor'),
    edge: each('borderColor'),
    ink: each('color'),
    ring: StyleSheet.create({ primary: ring(colors.primary), error: ring(colors.error) }),
  };
}

const PAINTS = { light: paintOf(palettes.light), dark: paintOf(palettes.dark) };

/** The theme's colours as ready styles, which cost far less to compare and apply than ones made while rendering. */
export function usePaint(): Paint {
  return PAINTS[useScheme()];
}
