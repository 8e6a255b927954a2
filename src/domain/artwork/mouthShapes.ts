import type { HexColor } from './colors';
import type { MouthShape } from './expressions';
import type { ShapeData } from './pathData';

const PATHS = {
  smile: 'M60 82v3M50 86C53 91 59 90 60 85C61 90 67 91 70 86',
  frown: 'M60 82v5M53 89l7-2 7 2',
  tongue: 'M53 89C56 90 59 88 60 85C61 88 64 90 67 89C67 101 53 101 53 89Z',
};

export function listMouthShapes(shape: MouthShape, color: HexColor): ShapeData[] {
  const lips = {
    d: shape === 'frown' ? PATHS.frown : PATHS.smile,
    stroke: color,
    strokeWidth: 2.2,
  };
  return shape === 'openSmile' ? [{ d: PATHS.tongue, fill: '#F2708A' }, lips] : [lips];
}
