import { G } from 'react-native-svg';
import { ClippedGroup } from '../ClippedGroup';
import type { CoatPalette } from '../coats';
import { type Expression, EXPRESSION_SHAPES } from '../expressions';
import { createEllipsePath } from '../pathData';
import { Shape } from '../Shape';
import { Eyes } from './Eyes';
import { HeadPattern } from './HeadPattern';
import { Mouth } from './Mouth';

const PATHS = {
  head: 'M60 29C68 29 73 30 76 31C84 22 95 14 99 15C104 17 105 36 101 51C105 57 108 64 108 72C108 94 87 106 60 106C33 106 12 94 12 72C12 64 15 57 19 51C15 36 16 17 21 15C25 14 36 22 44 31C47 30 52 29 60 29Z',
  muzzle: 'M60 72C72 72 86 84 86 96C86 110 34 110 34 96C34 84 48 72 60 72Z',
  innerEars:
    'M24 24C22 30 23 38 25 43C28 39 32 36 36 34C33 30 28 25 24 24ZM96 24C98 30 97 38 95 43C92 39 88 36 84 34C87 30 92 25 96 24Z',
  cheeks: createEllipsePath(29, 82, 7, 4) + createEllipsePath(91, 82, 7, 4),
  nose: 'M55.5 77.5C57 76 63 76 64.5 77.5C65 80 61.5 83 60 83C58.5 83 55 80 55.5 77.5Z',
  whiskers: 'M33 86L16 85M34 91L20 95M87 86l17-1M86 91l14 4',
};

interface HeadProps {
  palette: CoatPalette;
  expression: Expression;
  isBlinking?: boolean;
  /** Maps the head's 120 × 120 coordinate system to the parent's. */
  transform: string;
}

export function Head({ palette, expression, isBlinking = false, transform }: HeadProps) {
  const { eyes, mouth } = EXPRESSION_SHAPES[expression];

  return (
    <G transform={transform}>
      <Shape d={PATHS.head} fill={palette.fur} stroke={palette.outline} strokeWidth={1.5} />
      <ClippedGroup clipPathData={PATHS.head}>
        {palette.pattern && <HeadPattern pattern={palette.pattern} />}
        {palette.muzzle && <Shape d={PATHS.muzzle} fill={palette.muzzle} />}
      </ClippedGroup>
      <Shape d={PATHS.innerEars} fill="#F9B4B8" />
      <Shape d={PATHS.cheeks} fill="#F7838F" fillOpacity={0.35} />
      <Eyes shape={isBlinking ? 'closed' : eyes} palette={palette} />
      <Mouth shape={mouth} color={palette.mouth} />
      <Shape d={PATHS.nose} fill="#F2859A" />
      <Shape d={PATHS.whiskers} stroke={palette.whiskers} strokeWidth={1.3} />
    </G>
  );
}
