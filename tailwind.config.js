const path = require('node:path');

const tokens = require('./src/theme/tokens.json');

const colorNames = Object.keys({ ...tokens.common.light, ...tokens.themes.oasis.light });

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the development entry point runs from dev/.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets these variables. The default palette is left out on purpose.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: { sheet: '28px', card: '24px', button: '18px', field: '16px' },
    },
  },
};
