const colors = require('./src/theme/colors.json');

const colorTokens = Object.keys(colors.dark).map((token) => [token, `var(--color-${token})`]);
const spacingSteps = [
  0,
  0.5,
  1.5,
  2.5,
  3.5,
  ...Array.from({ length: 96 }, (_, index) => index + 1),
];

// Only font sizes use rem, so that the root font size scales text alone, as a phone's text size does.
/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, which is the only form that Android resolves from assets.
  corePlugins: { fontWeight: false },
  theme: {
    spacing: {
      px: '1px',
      ...Object.fromEntries(spacingSteps.map((step) => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      thumbnail: '8px',
      cover: '12px',
      card: '16px',
      sheet: '24px',
      full: '9999px',
    },
    fontFamily: {
      regular: ['Inter-Regular'],
      medium: ['Inter-Medium'],
      semibold: ['Inter-SemiBold'],
    },
    fontSize: {
      title: ['2rem', { lineHeight: '2.5rem', letterSpacing: '-0.9px' }],
      heading: ['1.375rem', { lineHeight: '1.75rem', letterSpacing: '-0.4px' }],
      body: ['1rem', { lineHeight: '1.375rem', letterSpacing: '-0.1px' }],
      callout: ['0.9375rem', { lineHeight: '1.25rem', letterSpacing: '-0.1px' }],
      footnote: ['0.8125rem', { lineHeight: '1.125rem' }],
      caption: ['0.75rem', { lineHeight: '1rem' }],
    },
    extend: {
      colors: Object.fromEntries(colorTokens),
      maxWidth: { dialog: '400px', content: '640px' },
    },
  },
};
