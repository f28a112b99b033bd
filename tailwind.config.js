const { FONT_FAMILIES, RADII, THEME_COLORS } = require('./src/config/tokens');

function mapEntries(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(key, value)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, so font-medium must not set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // ThemeProvider sets these variables.
      colors: mapEntries(THEME_COLORS.dark, token => `var(--${token})`),
      fontFamily: mapEntries(FONT_FAMILIES, (_name, family) => [family]),
      borderRadius: mapEntries(RADII, (_name, radius) => `${radius}px`),
    },
  },
};
