import JsBarcode from 'jsbarcode';
import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { launchOptions } from './browser';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];

/** One video frame of a Code 128 label, in the raw format that Chromium plays as a camera. */
function filmLabel(code: string) {
  const drawn = { encodings: [] };
  JsBarcode(drawn, code);
  const modules = drawn.encodings.map(({ data }) => data).join('');
  const margin = (WIDTH - modules.length * MODULE) / 2;
  const row = Buffer.from(
    Array.from({ length: WIDTH }, (_, x) =>
      modules[Math.floor((x - margin) / MODULE)] === '1' ? 16 : 235,
    ),
  );
  const picture = Buffer.alloc(WIDTH * HEIGHT, 235).fill(row, WIDTH * 180, WIDTH * 300);
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    picture,
    noColour,
  ]);
}

/** Launch options for a Chromium whose camera looks at a label. */
export function cameraShowing(code: string) {
  const film = resolve('.cache', `label-${code}.y4m`);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(film, filmLabel(code));
  return launchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  );
}
