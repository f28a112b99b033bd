import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  THEME_COLORS,
  type ThemeColors,
  type ThemeName,
} from '@/config/tokens';

const ThemeContext = createContext<ThemeColors>(THEME_COLORS.dark);

const THEME_VARIABLES = {
  dark: vars(THEME_COLORS.dark),
  light: vars(THEME_COLORS.light),
};

interface ThemeProviderProps {
  theme: ThemeName;
  children: ReactNode;
}

/** Supplies the color tokens to both Tailwind classes and useThemeColors. */
export function ThemeProvider({
  theme,
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEME_COLORS[theme]}>
      <View className="flex-1 bg-black" style={THEME_VARIABLES[theme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeColors(): ThemeColors {
  return use(ThemeContext);
}
