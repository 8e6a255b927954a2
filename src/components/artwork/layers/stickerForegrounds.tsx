import type { ComponentType } from 'react';
import { G } from 'react-native-svg';
import { COAT_PALETTES } from '../../../domain/artwork/coats';
import { WHITE } from '../../../domain/artwork/colors';
import { createEllipsePath, createStarPath } from '../../../domain/artwork/pathData';
import type { StickerKey } from '../../../types/sticker';
import { Shape } from '../Shape';
import { Head } from './Head';
import { Ball, Feather, Laser, Wand } from './toys';

const PAW_COLOR = '#FFF1F4';

const FIRST_POUNCE_PATHS = {
  pad: 'M60 58C70 58 82 72 80 81C78 90 67 85 60 85C53 85 42 90 40 81C38 72 50 58 60 58Z',
  outerToe: createEllipsePath(0, 0, 6.5, 9),
  innerToe: createEllipsePath(0, 0, 7, 10),
};

function FirstPounce() {
  const { pad, outerToe, innerToe } = FIRST_POUNCE_PATHS;

  return (
    <>
      <Shape d={pad} fill={PAW_COLOR} />
      <Shape d={outerToe} fill={PAW_COLOR} transform="translate(35 58) rotate(-25)" />
      <Shape d={innerToe} fill={PAW_COLOR} transform="translate(50 42) rotate(-8)" />
      <Shape d={innerToe} fill={PAW_COLOR} transform="translate(70 42) rotate(8)" />
      <Shape d={outerToe} fill={PAW_COLOR} transform="translate(85 58) rotate(25)" />
    </>
  );
}

const NIGHT_OWL_PATHS = {
  moon: 'M84 18a16 16 0 1 0 15 25a14 14 0 0 1-15-25Z',
  largeStar: createStarPath(32, 32, 6),
  smallStars: createStarPath(54, 22, 4) + createStarPath(20, 56, 3.5) + createStarPath(99, 64, 4),
};

function NightOwl() {
  return (
    <>
      <Shape d={NIGHT_OWL_PATHS.moon + NIGHT_OWL_PATHS.largeStar} fill="#FDE68A" />
      <Shape d={NIGHT_OWL_PATHS.smallStars} fill={WHITE} />
      <Head
        palette={COAT_PALETTES.grey}
        expression="zoomies"
        transform="translate(20 35) scale(0.64)"
      />
    </>
  );
}

const WEEK_WARRIOR_PATHS = {
  flame:
    'M62 22C64 38 86 48 86 70C86 85 74 95 60 95C46 95 34 85 34 70C34 60 39 53 44 48C45 53 47 56 50 57C49 44 53 30 62 22Z',
  digitSeven: 'M51 63H70L58 85',
};

function WeekWarrior() {
  return (
    <>
      <Shape d={WEEK_WARRIOR_PATHS.flame} fill="#F4621F" />
      <Shape d={WEEK_WARRIOR_PATHS.digitSeven} stroke={WHITE} strokeWidth={7} />
    </>
  );
}

const WAND_WIZARD_PATHS = {
  hatCone: 'M44 54L63 16C68 26 72 42 77 54Z',
  hatBrim: createEllipsePath(60, 55, 24, 5.5),
  hatStar: createStarPath(61, 41, 7),
  sideStars: createStarPath(90, 40, 7) + createStarPath(28, 40, 5),
};

function WandWizard() {
  return (
    <>
      <Head
        palette={COAT_PALETTES.black}
        expression="neutral"
        transform="translate(24 37) scale(0.6)"
      />
      <Shape d={WAND_WIZARD_PATHS.hatCone} fill="#7C3AED" />
      <Shape d={WAND_WIZARD_PATHS.hatBrim} fill="#5B21B6" />
      <Shape d={WAND_WIZARD_PATHS.hatStar} fill="#FDE047" />
      <Shape d={WAND_WIZARD_PATHS.sideStars} fill="#F59E0B" />
    </>
  );
}

function AllFour() {
  return (
    <>
      <G transform="translate(21 21) scale(0.76)">
        <Wand />
      </G>
      <G transform="translate(63 21) scale(0.76)">
        <Laser />
      </G>
      <G transform="translate(21 63) scale(0.76)">
        <Feather />
      </G>
      <G transform="translate(63 63) scale(0.76)">
        <Ball />
      </G>
    </>
  );
}

/** The picture on each sticker, in a 120 × 120 coordinate system. */
export const STICKER_FOREGROUNDS: Record<StickerKey, ComponentType> = {
  firstPounce: FirstPounce,
  nightOwl: NightOwl,
  weekWarrior: WeekWarrior,
  wandWizard: WandWizard,
  allFour: AllFour,
};
