const tokens = require('./src/constants/tokens.json');

const REM_SIZE = 16;
const GRID_SIZE = 4;
const MAX_SPACING_STEP = 96;

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toRem = (points) => `${points / REM_SIZE}rem`;

// ThemeScope defines one CSS variable per color role: surfaceMuted is the class bg-surface-muted.
const colors = Object.fromEntries(
  Object.entries(tokens.colors.light)
    .filter(([, value]) => typeof value === 'string')
    .map(([role]) => [toKebabCase(role), `var(--${role})`]),
);

// Spacing is in px and type is in rem, so a larger root font size scales text only, as on a phone.
const spacing = Object.fromEntries(
  Array.from({ length: MAX_SPACING_STEP * 2 + 1 }, (_, index) => index / 2).map((step) => [
    step,
    `${step * GRID_SIZE}px`,
  ]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A weight is selected by font family, which Android requires.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: { ...spacing, px: '1px' },
    fontSize: mapValues(tokens.typeScale, (type) => [toRem(type.fontSize), toRem(type.lineHeight)]),
    extend: {
      fontFamily: mapValues(tokens.fontFamily, (family) => [family]),
      borderRadius: mapValues(tokens.radius, (radius) => `${radius}px`),
      maxWidth: { content: `${tokens.contentMaxWidth}px` },
    },
  },
};
