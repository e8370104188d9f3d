import { darkPalette, lightPalette, type ColorToken } from './palettes';
import { toneTokens } from './tones';

/** Relative luminance of a "#rrggbb" color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [ColorToken, ColorToken] => [foreground, background]),
  );
}

const SURFACES: ColorToken[] = ['background', 'surfaceBar', 'surfaceCard', 'surfaceInset'];
const TONES = Object.values(toneTokens);
const TINTS = TONES.map(({ tint }) => tint);

it('measures 21:1 for black on white', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  function listPairsBelow(minContrast: number, pairs: [ColorToken, ColorToken][]) {
    return pairs.filter(([first, second]) => {
      return !(getContrast(palette[first], palette[second]) >= minContrast);
    });
  }

  it('gives slip data 7:1 on every surface and tint', () => {
    const dataColors: ColorToken[] = ['foreground', 'foregroundSubtle', 'brandForeground'];

    expect(listPairsBelow(7, combine(dataColors, [...SURFACES, ...TINTS]))).toEqual([]);
  });

  it('gives status text 4.5:1 on every surface and on its own tint', () => {
    const pairs = TONES.flatMap(({ foreground, tint }) =>
      combine([foreground], [...SURFACES, tint]),
    );

    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  it('gives labels 4.5:1 on filled backgrounds', () => {
    const pairs = [
      ...combine(['onBrand'], ['brandFill']),
      ...combine(['onTraining'], ['training']),
    ];

    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  it('gives the borders of controls 3:1', () => {
    expect(listPairsBelow(3, combine(['controlBorder', 'brand'], SURFACES))).toEqual([]);
  });
});
