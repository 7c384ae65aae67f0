import { darkPalette, getTint, lightPalette, type Palette } from './palettes';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** A foreground color, then the background's layers from top to bottom. The last one is opaque. */
type ColorStack = [foreground: string, ...layers: string[]];
type ColorStacks = Record<string, ColorStack>;

function parseColor(color: string): number[] {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);
  return [red, green, blue, alpha];
}

function compositeLayers([topLayer, ...lowerLayers]: string[]): number[] {
  const [red, green, blue, alpha] = parseColor(topLayer);
  if (alpha === 1) return [red, green, blue];
  const lowerChannels = compositeLayers(lowerLayers);
  return [red, green, blue].map(
    (value, index) => value * alpha + lowerChannels[index] * (1 - alpha),
  );
}

function getLuminance(layers: string[]): number {
  const [red, green, blue] = compositeLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(stack: ColorStack): number {
  const luminances = [getLuminance(stack), getLuminance(stack.slice(1))];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrasts(stacks: ColorStacks, minContrast: number): string[] {
  return Object.entries(stacks)
    .filter(([, stack]) => getContrast(stack) < minContrast)
    .map(([name, stack]) => `${name}: ${getContrast(stack).toFixed(2)}`);
}

type ColorName = Exclude<keyof Palette, 'meanings'>;

function pairColors(palette: Palette, foreground: ColorName, surfaces: ColorName[]): ColorStacks {
  return Object.fromEntries(
    surfaces.map((name) => [`${foreground} on ${name}`, [palette[foreground], palette[name]]]),
  );
}

const SURFACES: ColorName[] = ['page', 'groupedPage', 'card'];

function getTextStacks(palette: Palette): ColorStacks {
  const { accent, card, destructive, groupedPage, page, secondaryText, text } = palette;
  return {
    ...pairColors(palette, 'text', [...SURFACES, 'cardInset', 'pageFill', 'cardFill']),
    ...pairColors(palette, 'text', ['selectedSegment']),
    ...pairColors(palette, 'secondaryText', [...SURFACES, 'cardInset', 'pageFill']),
    ...pairColors(palette, 'accent', [...SURFACES, 'cardInset', 'headerButton']),
    ...pairColors(palette, 'destructive', [...SURFACES, 'headerButton']),
    ...pairColors(palette, 'onFilled', ['accent', 'destructive']),
    'draft banner': [text, getTint(accent), page],
    'tie in the summary banner': [secondaryText, getTint(secondaryText), page],
    'selected cat tile': [text, getTint(accent), card],
    'error notice on a card': [text, getTint(destructive), card],
    'error notice on a grouped page': [text, getTint(destructive), groupedPage],
    'scene in a highlighted row': [secondaryText, getTint(accent), page],
    '"Audio missing" in a highlighted row': [destructive, getTint(accent), page],
  };
}

function getGraphicStacks(palette: Palette): ColorStacks {
  const { accent, card, cardInset, destructive, groupedPage, page, text, trimFrame } = palette;
  return {
    ...pairColors(palette, 'unplayed', ['card', 'cardInset', 'pageInset']),
    ...pairColors(palette, 'record', ['page', 'card', 'cardInset', 'cardFill']),
    ...pairColors(palette, 'accent', ['pageFill', 'cardFill']),
    ...pairColors(palette, 'trimOutline', ['cardInset']),
    ...pairColors(palette, 'trimGrip', ['trimFrame']),
    ...pairColors(palette, 'destructive', ['cardInset']),
    ...pairColors(palette, 'onFilled', ['text']),
    'selected waveform': [text, getTint(trimFrame), cardInset],
    'draft banner icon': [accent, getTint(accent), page],
    'accent badge': [accent, getTint(accent), card],
    'error icon on a card': [destructive, getTint(destructive), card],
    'error icon on a grouped page': [destructive, getTint(destructive), groupedPage],
  };
}

function getMeaningTextStacks(palette: Palette, color: string): ColorStacks {
  const { accent, card, onFilled, page, text } = palette;
  return {
    'chip or banner on a page': [color, getTint(color), page],
    'chip on a card': [color, getTint(color), card],
    'chip in a highlighted row': [color, getTint(color), getTint(accent), page],
    'prefix in the summary banner': [text, getTint(color), page],
    'selected chip, initials or "Play all"': [onFilled, color],
  };
}

function getMeaningGraphicStacks(palette: Palette, color: string): ColorStacks {
  return {
    'chart on a card': [color, palette.card],
    'bar on its track': [color, palette.pageFill],
    'waveform on a page': [color, palette.pageInset],
    'waveform on a card': [color, palette.cardInset],
    'badge on a grouped page': [color, getTint(color), palette.groupedPage],
  };
}

test.each<[ColorStack, number]>([
  [['#000000', '#FFFFFF'], 21],
  [['#767676', '#FFFFFF'], 4.54],
  [['#FFFFFF', '#00000089', '#FFFFFF'], 4.54],
])('the contrast of %j is %d', (stack, expectedContrast) => {
  expect(getContrast(stack)).toBeCloseTo(expectedContrast, 2);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_scheme, palette) => {
  test('has a contrast of 4.5 for text', () => {
    expect(findLowContrasts(getTextStacks(palette), MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has a contrast of 3 for graphics', () => {
    expect(findLowContrasts(getGraphicStacks(palette), MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  describe.each(Object.entries(palette.meanings))('in the color of %s', (_key, color) => {
    test('has a contrast of 4.5 for text', () => {
      const stacks = getMeaningTextStacks(palette, color);

      expect(findLowContrasts(stacks, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('has a contrast of 3 for graphics', () => {
      const stacks = getMeaningGraphicStacks(palette, color);

      expect(findLowContrasts(stacks, MIN_GRAPHIC_CONTRAST)).toEqual([]);
    });
  });
});
