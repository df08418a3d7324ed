const { THEMES } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./src/**/*.tsx', './app/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  // The theme follows the user's setting through CSS variables, never the system's scheme.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(Object.keys(THEMES.dark).map((name) => [name, `var(--${name})`])),
    },
  },
};
