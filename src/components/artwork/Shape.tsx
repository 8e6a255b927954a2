import { useContext } from 'react';
import { Path } from 'react-native-svg';
import { convertToGrayscale, type HexColor } from '../../domain/artwork/colors';
import type { ShapeData } from '../../domain/artwork/pathData';
import { GrayscaleContext } from './GrayscaleContext';

/**
 * The primitive of every layer: a path with round caps and joins and no default fill.
 * It omits `opacity`, which costs an offscreen layer; use `fillOpacity` or `strokeOpacity`.
 */
export function Shape({ fill, stroke, ...pathProps }: ShapeData) {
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
