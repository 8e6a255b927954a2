import { useContext } from 'react';
import { Path } from 'react-native-svg';
import { convertToGrayscale, type HexColor } from './colors';
import { GrayscaleContext } from './GrayscaleContext';

interface ShapeProps {
  d: string;
  fill?: HexColor;
  fillOpacity?: number;
  stroke?: HexColor;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  transform?: string;
}

/**
 * The primitive of every layer: a path with round caps and joins and no default fill.
 * It omits `opacity`, which costs an offscreen layer; use `fillOpacity` or `strokeOpacity`.
 */
export function Shape({ fill, stroke, ...pathProps }: ShapeProps) {
  const isGrayscale = useContext(GrayscaleContext);

  return (
    <Path
      {...pathProps}
      fill={resolvePaint(fill, isGrayscale)}
      stroke={resolvePaint(stroke, isGrayscale)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function resolvePaint(color: HexColor | undefined, isGrayscale: boolean): string {
  if (!color) {
    return 'none';
  }
  return isGrayscale ? convertToGrayscale(color) : color;
}
