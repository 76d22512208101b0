// Redraws the pictures in assets/: `node dev/drawIcons.js`. The mark is a compass needle over a rule.
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { launchOptions } = require("../test/support/chromium.js");

const BLUE = "#095DD0";
const notches = [1, 2, 3, 4, 5, 6, 7].map((step) => `M${192 + step * 80} 660v${step % 2 ? 56 : 92}`).join("");

const mark = (scale) => `
  <mask id="notches">
    <rect width="1024" height="1024" fill="white" />
    <path d="${notches}" stroke="black" stroke-width="22" stroke-linecap="round" />
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M512 170 664 540 512 462 360 540Z" transform="rotate(24 512 390)" fill="white" stroke="white" stroke-width="36" stroke-linejoin="round" />
    <rect x="192" y="668" width="640" height="156" rx="30" fill="#FFB84D" mask="url(#notches)" />
  </g>`;

const PICTURES = {
  icon: `<rect width="1024" height="1024" fill="${BLUE}" />${mark(1)}`,
  "adaptive-icon": mark(0.66),
  splash: `<circle cx="512" cy="512" r="512" fill="${BLUE}" />${mark(0.9)}`,
};

async function draw() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, shapes] of Object.entries(PICTURES)) {
    await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${shapes}</svg>`);
    await page.screenshot({ path: path.join(__dirname, `../assets/${name}.png`), omitBackground: name !== "icon" });
  }
  await browser.close();
}

draw();
