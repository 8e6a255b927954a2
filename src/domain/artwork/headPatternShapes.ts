import type { CoatPattern } from './coats';
import { createEllipsePath, type ShapeData } from './pathData';

const PATHS = {
  stripes: 'M60 30v17M49 31l2 12M71 31l-2 12M11 66l12 2M11 77l11-1M109 66l-12 2M109 77l-11-1',
  bicolorFace:
    'M60 48C63 62 68 76 82 83C92 89 92 100 86 110H34C28 100 28 89 38 83C52 76 57 62 60 48Z',
  colorpointFace: createEllipsePath(60, 77, 35, 25),
  colorpointEars: 'M0 0H46V30C34 34 24 42 18 54H0ZM120 0H74V30C86 34 96 42 102 54H120Z',
  patchedLeft: 'M0 0H57C58 34 54 56 42 76C32 86 10 84 0 76Z',
  patchedRight: 'M120 0H66C64 28 72 48 88 53C98 56 112 60 120 56Z',
  mottledEar: 'M60 20C80 10 110 0 116 20C112 44 92 40 84 50C76 60 70 70 60 78Z',
  mottledCheek: 'M6 76C20 72 36 82 38 94C38 106 14 106 6 96Z',
  mottledForehead: createEllipsePath(36, 44, 7, 4.5),
  mottledJaw: createEllipsePath(90, 95, 9, 5),
};

export function listHeadPatternShapes(pattern: CoatPattern): ShapeData[] {
  switch (pattern.type) {
    case 'striped':
      return [{ d: PATHS.stripes, stroke: pattern.color, strokeWidth: 4.5 }];
    case 'bicolor':
      return [{ d: PATHS.bicolorFace, fill: pattern.color }];
    case 'colorpoint':
      return [{ d: PATHS.colorpointFace + PATHS.colorpointEars, fill: pattern.color }];
    case 'patched':
      return [
        { d: PATHS.patchedLeft, fill: pattern.color },
        { d: PATHS.patchedRight, fill: pattern.secondaryColor },
      ];
    case 'mottled':
      return [
        { d: PATHS.mottledEar + PATHS.mottledCheek, fill: pattern.color },
        { d: PATHS.mottledForehead, fill: pattern.secondaryColor, transform: 'rotate(-25 36 44)' },
        { d: PATHS.mottledJaw, fill: pattern.secondaryColor, transform: 'rotate(-30 90 95)' },
      ];
  }
}
