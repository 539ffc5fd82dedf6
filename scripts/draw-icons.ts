import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { appDir } from './lib/paths';

const BRAND = '#2148C0';
const CREAM = '#FFFCF6';
const BRAND_TINT = '#A9BCF7';

/** An M of two peaks that meet: the back bet, then the lay bet, which ends a little higher. */
const mark = (scale: number, back = BRAND_TINT, lay = CREAM) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke-width="104" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-244 204 L-150 -104 L-14 110" stroke="${back}" />
    <path d="M-14 110 L140 -212 L244 204" stroke="${lay}" />
  </g>`;

const tile = (radius: number) => `<rect width="1024" height="1024" rx="${radius}" fill="${BRAND}" />`;

const icons: Record<string, { size: number; art: string }> = {
  icon: { size: 1024, art: tile(0) + mark(1) },
  // Android may crop an adaptive icon to the middle 61%.
  'adaptive-icon': { size: 1024, art: mark(0.68) },
  'monochrome-icon': { size: 1024, art: mark(0.68, '#FFF', '#FFF') },
  'notification-icon': { size: 96, art: mark(1.5, '#FFF', '#FFF') },
  'splash-icon': { size: 512, art: tile(512) + mark(0.9) },
  favicon: { size: 96, art: tile(230) + mark(1.2) },
};

for (const [name, { size, art }] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${art}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  writeFileSync(join(appDir, 'assets', `${name}.png`), image.asPng());
}
