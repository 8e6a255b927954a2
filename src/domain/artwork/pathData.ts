import type { HexColor } from './colors';

/** The attributes of one SVG path. */
export interface ShapeData {
  d: string;
  fill?: HexColor;
  fillOpacity?: number;
  stroke?: HexColor;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  transform?: string;
}

// Shapes are built as path data because concatenated paths of one color render as one native node.

export function createEllipsePath(cx: number, cy: number, rx: number, ry: number): string {
  const arc = `A${rx} ${ry} 0 0 0`;
  return `M${cx - rx} ${cy}${arc} ${cx + rx} ${cy}${arc} ${cx - rx} ${cy}Z`;
}

export function createCirclePath(cx: number, cy: number, radius: number): string {
  return createEllipsePath(cx, cy, radius, radius);
}

/** Returns a four-pointed star whose points are `radius` from its center. */
export function createStarPath(cx: number, cy: number, radius: number): string {
  const top = `${cx} ${cy - radius}`;
  const right = `${cx + radius} ${cy}`;
  const bottom = `${cx} ${cy + radius}`;
  const left = `${cx - radius} ${cy}`;
  const curves = [right, bottom, left, top].map(point => `Q${cx} ${cy} ${point}`);
  return `M${top}${curves.join('')}Z`;
}
