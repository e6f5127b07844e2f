import { writeFileSync } from 'node:fs';

import { lightColors } from '@ebbwise/mobile/src/theme/colors';
import { Resvg } from '@resvg/resvg-js';

const { hero, heroBills, heroReserve, heroLeftover, onHero } = lightColors;

/** The mark is three waves in the colors of bills, reserve and leftover. */
const WAVE_COLORS = [heroBills, heroReserve, heroLeftover];

interface IconSpec {
  pixelSize: number;
  markScale: number;
  /** The background's corner radius in percent. Omitted for a transparent icon. */
  cornerRadius?: number;
  isMonochrome?: boolean;
}

const ICONS: Record<string, IconSpec> = {
  icon: { pixelSize: 1024, markScale: 1, cornerRadius: 0 },
  'adaptive-icon': { pixelSize: 1024, markScale: 0.66 },
  'monochrome-icon': { pixelSize: 1024, markScale: 0.66, isMonochrome: true },
  'notification-icon': { pixelSize: 96, markScale: 1.4, isMonochrome: true },
  'splash-icon': { pixelSize: 1024, markScale: 1 },
  favicon: { pixelSize: 64, markScale: 1.15, cornerRadius: 22 },
};

function createSvg({
  markScale,
  cornerRadius,
  isMonochrome,
}: IconSpec): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${hero}"/>`;
  const waves = WAVE_COLORS.map(
    (color, index) =>
      `<path stroke="${isMonochrome ? onHero : color}" d="M-27 ${(index - 1) * 18 + 1}c9-9 18-8 27-1s18 8 27-1"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${background}
    <g transform="scale(${markScale})" fill="none" stroke-width="9" stroke-linecap="round">${waves.join('')}</g>
  </svg>`;
}

for (const [name, spec] of Object.entries(ICONS)) {
  const image = new Resvg(createSvg(spec), {
    fitTo: { mode: 'width', value: spec.pixelSize },
  });
  writeFileSync(
    `${__dirname}/../../mobile/assets/${name}.png`,
    image.render().asPng(),
  );
}
