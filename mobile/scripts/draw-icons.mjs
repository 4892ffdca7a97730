// Draws the icon, the splash mark and the favicon: node mobile/scripts/draw-icons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const shopFront = `
  <g fill="#fff">
    <path d="M352 322h320a24 24 0 0 1 22 15l42 103v12a56 56 0 0 1-112 0a56 56 0 0 1-112 0
      a56 56 0 0 1-112 0a56 56 0 0 1-112 0v-12l42-103a24 24 0 0 1 22-15z"/>
    ${[
      [332, 40],
      [394, 18],
      [434, 52],
      [508, 18],
      [548, 36],
      [606, 18],
      [646, 46],
    ]
      .map(([x, width]) => `<rect x="${x}" y="540" width="${width}" height="162" rx="9"/>`)
      .join('')}
  </g>`;

const ground = (radius) => `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="#5469D4"/><stop offset="1" stop-color="#8B5CF6"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#brand)"/>`;

const enlarged = `<g transform="translate(-256 -256) scale(1.5)">${shopFront}</g>`;

const draw = (name, size, shapes) =>
  sharp(Buffer.from(`<svg viewBox="0 0 1024 1024">${shapes}</svg>`))
    .resize(size)
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));

await draw('icon', 1024, ground(0) + enlarged);
await draw('favicon', 48, ground(220) + enlarged);
await draw('mark', 1024, shopFront);
