import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type Palette, type Scheme } from '@/core/theme/tokens';

import { RIGHT_TO_LEFT } from './direction';

const SchemeContext = createContext<Scheme>('light');

const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])));
const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

interface Props {
  scheme: Scheme;
  /** It fills its parent, unless this is false. */
  fills?: boolean;
  children: ReactNode;
}

/** Gives everything inside it a scheme's colours. */
export function ThemeScope({ scheme, fills = true, children }: Props) {
  return (
    <SchemeContext value={scheme}>
      <View className={fills ? 'flex-1' : ''} style={VARIABLES[scheme]} {...RIGHT_TO_LEFT}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** For what takes no class name, such as icons and drawings. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
