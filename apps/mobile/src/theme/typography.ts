// Subpath imports keep the unused weights out of the bundle.
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Oswald_500Medium,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
};

const condensed = { fontFamily: 'Oswald_500Medium', textTransform: 'uppercase' } as const;
const regular = { fontFamily: 'Poppins_400Regular' } as const;
const medium = { fontFamily: 'Poppins_500Medium' } as const;
const semiBold = { fontFamily: 'Poppins_600SemiBold' } as const;

export const typography = {
  largeNumber: { ...condensed, fontSize: 56, lineHeight: 68 },
  screenTitle: { ...condensed, fontSize: 48, lineHeight: 58 },
  stackTitle: { ...condensed, fontSize: 40, lineHeight: 48 },
  compactTitle: { ...condensed, fontSize: 30, lineHeight: 38 },
  number: { ...condensed, fontSize: 24, lineHeight: 32 },
  smallNumber: { ...condensed, fontSize: 15, lineHeight: 20 },
  overline: { ...condensed, fontSize: 12, lineHeight: 18, letterSpacing: 1.5 },
  cardTitle: { ...semiBold, fontSize: 20, lineHeight: 28 },
  body: { ...regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { ...semiBold, fontSize: 16, lineHeight: 24 },
  label: { ...medium, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 13, lineHeight: 19 },
  tabLabel: { ...medium, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
