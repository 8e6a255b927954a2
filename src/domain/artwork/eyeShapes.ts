import type { CoatPalette } from './coats';
import { WHITE } from './colors';
import type { EyeShape } from './expressions';
import { createCirclePath, createEllipsePath, type ShapeData } from './pathData';

const PUPIL_COLOR = '#1E1A22';

function createHighlightPath(eyeCenterX: number): string {
  return (
    createCirclePath(eyeCenterX + 2.6, 63.6, 2.6) + createCirclePath(eyeCenterX - 2.4, 70.4, 1.1)
  );
}

const PATHS = {
  open: {
    irises: createCirclePath(40, 67, 9.5) + createCirclePath(80, 67, 9.5),
    pupils: createEllipsePath(40, 67, 6.2, 7.5) + createEllipsePath(80, 67, 6.2, 7.5),
    highlights: createHighlightPath(40) + createHighlightPath(80),
  },
  wide: {
    irises: createCirclePath(39, 67, 11.5) + createCirclePath(81, 67, 11.5),
    pupils: createEllipsePath(39, 67, 9.4, 9.5) + createEllipsePath(81, 67, 9.4, 9.5),
    highlights: createHighlightPath(39) + createHighlightPath(81),
  },
  halfClosed: {
    irises: 'M31 66a9 9 0 0 0 18 0ZM71 66a9 9 0 0 0 18 0Z',
    pupils: 'M35.5 66a4.5 6.5 0 0 0 9 0ZM75.5 66a4.5 6.5 0 0 0 9 0Z',
    eyelids: 'M30 66h20M70 66h20',
  },
  smiling: { eyelids: 'M31 70C35 60 45 60 49 70M71 70C75 60 85 60 89 70' },
  closed: { eyelids: 'M31 67C35 73 45 73 49 67M71 67C75 73 85 73 89 67' },
};

export function listEyeShapes(shape: EyeShape, palette: CoatPalette): ShapeData[] {
  switch (shape) {
    case 'open':
    case 'wide':
      return [
        { d: PATHS[shape].irises, fill: palette.iris },
        { d: PATHS[shape].pupils, fill: PUPIL_COLOR },
        { d: PATHS[shape].highlights, fill: WHITE },
      ];
    case 'halfClosed':
      return [
        { d: PATHS[shape].irises, fill: palette.iris },
        { d: PATHS[shape].pupils, fill: PUPIL_COLOR },
        { d: PATHS[shape].eyelids, stroke: palette.eyelid, strokeWidth: 2.6 },
      ];
    case 'smiling':
    case 'closed':
      return [{ d: PATHS[shape].eyelids, stroke: palette.eyelid, strokeWidth: 3.6 }];
  }
}
