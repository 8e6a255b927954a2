import type { CoatPattern } from '../../../domain/artwork/coats';
import { createCirclePath, createEllipsePath } from '../../../domain/artwork/pathData';
import { Shape } from '../Shape';

const PATHS = {
  stripes: 'M50 132l16 5M46 150l16 3M150 132l-16 5M154 150l-16 3',
  patchedLeft: createCirclePath(48, 156, 25),
  patchedRight: createCirclePath(152, 146, 27),
  mottledSides: createEllipsePath(56, 134, 11, 15) + createCirclePath(150, 158, 20),
};

/** The shapes extend past the torso's outline, so the parent must clip them. */
export function BodyPattern({ pattern }: { pattern: CoatPattern }) {
  switch (pattern.type) {
    case 'striped':
      return <Shape d={PATHS.stripes} stroke={pattern.color} strokeWidth={6} />;
    case 'patched':
      return (
        <>
          <Shape d={PATHS.patchedLeft} fill={pattern.color} />
          <Shape d={PATHS.patchedRight} fill={pattern.secondaryColor} />
        </>
      );
    case 'mottled':
      return <Shape d={PATHS.mottledSides} fill={pattern.color} />;
    case 'bicolor':
    case 'colorpoint':
      return null;
  }
}
