const { HUES, NEUTRALS, WIDTHS } = require('./config/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  // The app is light only. With "media", NativeWind throws when the web page names its scheme.
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's reset paints placeholders in gray-400, which is too faint as it comes.
      colors: { ...NEUTRALS, ...HUES, gray: { ...HUES.gray, 400: NEUTRALS.muted } },
      maxWidth: { column: `${WIDTHS.column}px`, wide: `${WIDTHS.wide}px` },
    },
  },
};
