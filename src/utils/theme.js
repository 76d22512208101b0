/** Every colour and type size. Tailwind turns them into classes, and SVG reads them through useColors. */
export const palette = {
  light: {
    background: "#F2F2F7",
    card: "#FFFFFF",
    fill: "#ECECF1",
    line: "#D8D8DE",
    ink: "#1C1C1E",
    secondary: "#636368",
    action: "#095DD0",
    "on-action": "#FFFFFF",
    danger: "#C4261A",
    good: "#187536",
    sun: "#FF9F0A",
    "sun-ink": "#9E5200",
    moon: "#5856D6",
    down: "#8E8E93",
  },
  dark: {
    background: "#000000",
    card: "#1C1C1E",
    fill: "#2C2C2E",
    line: "#3A3A3C",
    ink: "#F5F5F7",
    secondary: "#AEAEB2",
    action: "#5AA2FF",
    "on-action": "#000000",
    danger: "#FF6259",
    good: "#34C759",
    sun: "#FF9F0A",
    "sun-ink": "#FF9F0A",
    moon: "#A5A3FF",
    down: "#8E8E93",
  },
};

/** Colours that picture the outdoors or lie over the camera, and so are the same in both themes. */
export const scenery = {
  night: "#2B2F52",
  blue: "#4F6BD8",
  golden: "#FFB84D",
  day: "#CFE5FB",
  sky: "#7FAEDC",
  ground: "#6C7F5C",
  chalk: "#FFFFFF",
  shade: "#1C1C1E",
};

/** Sizes in points. `maxScale` is how far each grows with the system's large type: text inside controls least. */
export const typeScale = {
  caption: { size: 13, line: 17, maxScale: 1.3 },
  label: { size: 15, line: 19, maxScale: 1.1 },
  detail: { size: 15, line: 20, maxScale: 1.4 },
  body: { size: 17, line: 23, maxScale: 2 },
  control: { size: 17, line: 21, maxScale: 1.25 },
  heading: { size: 22, line: 27, maxScale: 1.2 },
  title: { size: 34, line: 40, maxScale: 1.1 },
  figure: { size: 60, line: 66, maxScale: 1 },
};
