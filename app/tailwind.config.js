const palettes = require('./src/shared/design/palettes.json');

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from the active palette.
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles for the web give this colour to placeholders.
      gray: { 400: 'var(--textMuted)' },
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      normal: 'Onest_400Regular',
      semibold: 'Onest_600SemiBold',
      bold: 'Onest_700Bold',
    },
    // Each weight is a font family of its own; Android cannot select a weight of a loaded font.
    fontWeight: {},
    fontSize: {
      sum: ['40px', '46px'],
      title: ['24px', '30px'],
      heading: ['17px', '22px'],
      // Safari on iOS zooms the page when a smaller input gets focus.
      input: '16px',
      body: ['15px', '21px'],
      small: ['13px', '18px'],
      tiny: ['12px', '16px'],
      chart: ['11px', '14px'],
    },
    extend: { borderRadius: { field: '14px', button: '16px', card: '20px', header: '32px' } },
  },
};
