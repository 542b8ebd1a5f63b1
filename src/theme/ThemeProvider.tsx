import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme, View } from 'react-native';
import colors from './colors.json';

export type ColorScheme = keyof typeof colors;
export type ColorToken = keyof typeof colors.dark;

/** Undefined where the theme follows the system. */
export const FixedSchemeContext = createContext<ColorScheme | undefined>(undefined);

const SchemeContext = createContext<ColorScheme>('dark');

function createVariables(scheme: ColorScheme): Record<string, string> {
  const entries = Object.entries(colors[scheme]);
  return vars(Object.fromEntries(entries.map(([token, color]) => [`--color-${token}`, color])));
}

const VARIABLES = { dark: createVariables('dark'), light: createVariables('light') };

interface Props {
  /** Follows the system by default. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeProvider({ scheme, className = 'flex-1', children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;
  return (
    <FixedSchemeContext value={scheme}>
      <SchemeContext value={activeScheme}>
        <View className={className} style={VARIABLES[activeScheme]} pointerEvents="box-none">
          {children}
        </View>
      </SchemeContext>
    </FixedSchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** For props that take a color value. Styles use the token classes instead. */
export function useColors(): Record<ColorToken, string> {
  return colors[useScheme()];
}

/** For the navigator's options. React Native's `StatusBar` uses a deprecated iOS API. */
export function useStatusBarStyle(): 'light' | 'dark' {
  return useScheme() === 'dark' ? 'light' : 'dark';
}
