const { HUES, NEUTRALS, WIDTHS } = require('./config/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is light only. With "media", NativeWind throws when the web page names its scheme.
  darkMode: 'class',
  theme: {
    extend: {
      colors: { ...NEUTRALS, ...HUES },
      maxWidth: { column: `${WIDTHS.column}px`, wide: `${WIDTHS.wide}px` },
    },
  },
};
