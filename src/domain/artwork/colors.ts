/** A color in the six-digit `#RRGGBB` format. */
export type HexColor = `#${string}`;

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** Returns the gray with the same Rec. 709 luma as `color`. */
export function convertToGrayscale(color: HexColor): string {
  const red = parseInt(color.slice(1, 3), 16);
  const green = parseInt(color.slice(3, 5), 16);
  const blue = parseInt(color.slice(5, 7), 16);
  const luma = Math.round(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  return `rgb(${luma}, ${luma}, ${luma})`;
}
