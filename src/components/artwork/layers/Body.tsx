import type { CoatPalette } from '../../../domain/artwork/coats';
import { BLACK } from '../../../domain/artwork/colors';
import { createEllipsePath } from '../../../domain/artwork/pathData';
import { ClippedGroup } from '../ClippedGroup';
import { Shape } from '../Shape';
import { BodyPattern } from './BodyPattern';

const PATHS = {
  groundShadow: createEllipsePath(104, 189, 72, 7),
  tail: 'M140 176C176 180 186 156 176 136C170 124 172 114 181 109',
  torso:
    'M72 92C56 112 46 140 48 166C49 182 62 188 100 188C138 188 151 182 152 166C154 140 144 112 128 92Z',
  chest: 'M76 100H124C126 130 114 154 100 160C86 154 74 130 76 100Z',
  chinShadow: createEllipsePath(100, 102, 42, 15),
  legs: 'M72 150C72 162 73 170 75 178M128 150C128 162 127 170 125 178M100 162v20',
  paws: 'M80.5 174h10a8.5 8.5 0 0 1 0 17h-10a8.5 8.5 0 0 1 0-17ZM109.5 174h10a8.5 8.5 0 0 1 0 17h-10a8.5 8.5 0 0 1 0-17Z',
  toes: 'M82 185v5M90 185v5M110 185v5M118 185v5',
};

/** A sitting cat without its head, in a 200 × 200 coordinate system. */
export function Body({ palette }: { palette: CoatPalette }) {
  return (
    <>
      <Shape d={PATHS.groundShadow} fill={BLACK} fillOpacity={0.08} />
      <Shape d={PATHS.tail} stroke={palette.tail} strokeWidth={16} />
      <Shape d={PATHS.torso} fill={palette.fur} stroke={palette.outline} strokeWidth={1.5} />
      <ClippedGroup clipPathData={PATHS.torso}>
        {palette.pattern && <BodyPattern pattern={palette.pattern} />}
        <Shape d={PATHS.chest} fill={palette.chest} />
        <Shape d={PATHS.chinShadow} fill={BLACK} fillOpacity={0.1} />
      </ClippedGroup>
      <Shape d={PATHS.legs} stroke={BLACK} strokeOpacity={0.14} strokeWidth={2.5} />
      <Shape d={PATHS.paws} fill={palette.paws} stroke={palette.outline} strokeWidth={1.5} />
      <Shape d={PATHS.toes} stroke={BLACK} strokeOpacity={0.2} strokeWidth={1.5} />
    </>
  );
}
