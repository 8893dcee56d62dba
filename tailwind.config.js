const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components', 'dev/app'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: require('./theme/colors.json'),
    fontFamily: require('./theme/fontFamilies.json'),
    fontSize: {
      figure: ['44px', '52px'],
      display: ['32px', '38px'],
      title: ['26px', '32px'],
      subtitle: ['22px', '28px'],
      heading: ['18px', '24px'],
      label: ['16px', '22px'],
      body: ['15px', '21px'],
      caption: ['13px', '18px'],
      small: ['12px', '16px'],
    },
    extend: {
      spacing: { gutter: '20px', control: '50px' },
      borderRadius: { card: '20px', tile: '14px', sheet: '28px' },
      maxWidth: { content: '760px', form: '480px' },
    },
  },
};
