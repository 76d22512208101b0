const { palette, typeScale } = require("./src/utils/theme.js");

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (colors) => mapEntries(colors, ([name, hex]) => [`--${name}`, channels(hex).join(" ")]);

// On a phone, adding one of these classes after the first render throws. In a browser, they put some fifty variables
// on every element, which slows each animated frame. Use `style` instead.
const BUILT_ON_VARIABLES = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js"] },
  presets: [require("nativewind/preset")],
  // Each weight of Barlow is a family of its own, so `font-bold` picks a family and not a weight.
  corePlugins: Object.fromEntries(["preflight", "fontWeight", ...BUILT_ON_VARIABLES].map((name) => [name, false])),
  theme: {
    fontFamily: { medium: "Barlow_500Medium", semibold: "Barlow_600SemiBold", bold: "Barlow_700Bold" },
    fontSize: mapEntries(typeScale, ([name, { size, line }]) => [name, [`${size}px`, `${line}px`]]),
    extend: {
      colors: mapEntries(palette.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      borderRadius: { button: "14px", card: "20px", dock: "24px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palette.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palette.dark) },
      }),
  ],
};
