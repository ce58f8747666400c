import type { SeriesStyle } from '../../domain/figures/chartData';
import type { Theme } from '../../theme';

const HATCH_SPACING = 6;
const SWATCH_SIZE = 14;

type Rectangle = { x: number; y: number; width: number; height: number };

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

// The lines are clipped arithmetically because print engines rasterize an SVG <pattern>.
function buildHatchPath({ x, y, width, height }: Rectangle): string {
  const formatPoint = (offsetX: number, offsetY: number): string =>
    `${roundCoordinate(x + offsetX)} ${roundCoordinate(y + offsetY)}`;
  let path = '';
  for (let offset = HATCH_SPACING / 2; offset < width + height; offset += HATCH_SPACING) {
    path += `M${formatPoint(Math.max(0, offset - height), Math.min(offset, height))}`;
    path += `L${formatPoint(Math.min(offset, width), Math.max(0, offset - width))}`;
  }
  return path;
}

export function buildBarShape(rectangle: Rectangle, { tone, texture }: SeriesStyle, theme: Theme): string {
  const { foreground, container } = theme.tones[tone];
  const decoration = tone === 'neutral' ? theme.outline : theme.decoration[tone];
  // A solid bar is always the darkest in grayscale. Only the brand decoration color is dark enough for that.
  const solid = tone === 'brand' ? decoration : foreground;
  const fill = { solid, hatched: decoration, outlined: container }[texture];
  const stroke = texture === 'outlined' ? foreground : fill;
  const geometry = Object.entries(rectangle).map(([name, value]) => `${name}="${roundCoordinate(value)}"`);
  const bar = `<rect ${geometry.join(' ')} rx="2" fill="${fill}" stroke="${stroke}" stroke-width="0.75"/>`;
  if (texture !== 'hatched') return bar;
  const hatchColor = theme.colorScheme === 'dark' ? container : foreground;
  return `${bar}<path d="${buildHatchPath(rectangle)}" stroke="${hatchColor}" stroke-width="1" fill="none"/>`;
}

/** Returns a square SVG of SWATCH_SIZE that shows `style` in a legend. */
export function buildSwatchSvg(style: SeriesStyle, theme: Theme): string {
  const shape = buildBarShape({ x: 1, y: 1, width: SWATCH_SIZE - 2, height: SWATCH_SIZE - 2 }, style, theme);
  return wrapInSvg(shape, SWATCH_SIZE, SWATCH_SIZE);
}

export function wrapInSvg(content: string, width: number, height: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
