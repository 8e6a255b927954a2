import type { CoatPalette } from './coats';
import { EXPRESSION_SHAPES, type Expression } from './expressions';
import { listEyeShapes } from './eyeShapes';
import { listHeadPatternShapes } from './headPatternShapes';
import { listMouthShapes } from './mouthShapes';
import { createEllipsePath, type ShapeData } from './pathData';

const PATHS = {
  head: 'M60 29C68 29 73 30 76 31C84 22 95 14 99 15C104 17 105 36 101 51C105 57 108 64 108 72C108 94 87 106 60 106C33 106 12 94 12 72C12 64 15 57 19 51C15 36 16 17 21 15C25 14 36 22 44 31C47 30 52 29 60 29Z',
  muzzle: 'M60 72C72 72 86 84 86 96C86 110 34 110 34 96C34 84 48 72 60 72Z',
  innerEars:
    'M24 24C22 30 23 38 25 43C28 39 32 36 36 34C33 30 28 25 24 24ZM96 24C98 30 97 38 95 43C92 39 88 36 84 34C87 30 92 25 96 24Z',
  cheeks: createEllipsePath(29, 82, 7, 4) + createEllipsePath(91, 82, 7, 4),
  nose: 'M55.5 77.5C57 76 63 76 64.5 77.5C65 80 61.5 83 60 83C58.5 83 55 80 55.5 77.5Z',
  whiskers: 'M33 86L16 85M34 91L20 95M87 86l17-1M86 91l14 4',
};

/** The layers of a head, back to front, in a 120 × 120 coordinate system. */
interface HeadShapes {
  outline: ShapeData;
  /** These extend past `outline`, so the renderer must clip them to it. */
  markings: ShapeData[];
  features: ShapeData[];
}

/** Returns data instead of elements, because the screens and the PDF journal both draw the head. */
export function buildHeadShapes(
  palette: CoatPalette,
  expression: Expression,
  isBlinking = false,
): HeadShapes {
  const { eyes, mouth } = EXPRESSION_SHAPES[expression];
  return {
    outline: { d: PATHS.head, fill: palette.fur, stroke: palette.outline, strokeWidth: 1.5 },
    markings: [
      ...(palette.pattern ? listHeadPatternShapes(palette.pattern) : []),
      ...(palette.muzzle ? [{ d: PATHS.muzzle, fill: palette.muzzle }] : []),
    ],
    features: [
      { d: PATHS.innerEars, fill: '#F9B4B8' },
      { d: PATHS.cheeks, fill: '#F7838F', fillOpacity: 0.35 },
      ...listEyeShapes(isBlinking ? 'closed' : eyes, palette),
      ...listMouthShapes(mouth, palette.mouth),
      { d: PATHS.nose, fill: '#F2859A' },
      { d: PATHS.whiskers, stroke: palette.whiskers, strokeWidth: 1.3 },
    ],
  };
}
