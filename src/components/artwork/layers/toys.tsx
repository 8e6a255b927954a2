import { G } from 'react-native-svg';
import { createCirclePath } from '../../../domain/artwork/pathData';
import { Shape } from '../Shape';

// Every toy uses a 48 × 48 coordinate system.

const WAND_PATHS = {
  rod: 'M7 42L27 7',
  handle: 'M7 42l5-8.7',
  cord: 'M27 7C36 7 38 14 36 22',
  leftFeather: 'M36 25C28 29 26 36 28 41C33 38 36 32 36 25Z',
  rightFeather: 'M36 25C43 28 46 35 44 40C39 38 36 32 36 25Z',
  centerFeather: 'M36 25C32 32 33 40 36 45C40 39 40 32 36 25Z',
  bead: createCirclePath(36, 24, 3.4),
};

export function Wand() {
  return (
    <>
      <Shape d={WAND_PATHS.rod} stroke="#8B5CF6" strokeWidth={3.6} />
      <Shape d={WAND_PATHS.handle} stroke="#5B32C4" strokeWidth={5.4} />
      <Shape d={WAND_PATHS.cord} stroke="#A1A7B5" strokeWidth={1.6} />
      <Shape d={WAND_PATHS.leftFeather} fill="#F472B6" />
      <Shape d={WAND_PATHS.rightFeather} fill="#38BDF8" />
      <Shape d={WAND_PATHS.centerFeather} fill="#FBBF24" />
      <Shape d={WAND_PATHS.bead} fill="#F43F5E" />
    </>
  );
}

const LASER_PATHS = {
  beam: 'M21 21L35 35',
  housing: 'M5 9h14a4 4 0 0 1 4 4v2a4 4 0 0 1-4 4H5a4 4 0 0 1-4-4v-2a4 4 0 0 1 4-4Z',
  lens: 'M22 10.5h2a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2h-2a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2Z',
  button: createCirclePath(12, 14, 2.3),
  glow: createCirclePath(36, 36, 10),
  dot: createCirclePath(36, 36, 5.2),
};

export function Laser() {
  return (
    <>
      <Shape d={LASER_PATHS.beam} stroke="#FB7185" strokeWidth={2.2} strokeDasharray="1 4.5" />
      <G transform="rotate(45 14 14)">
        <Shape d={LASER_PATHS.housing} fill="#64748B" />
        <Shape d={LASER_PATHS.lens} fill="#CBD5E1" />
        <Shape d={LASER_PATHS.button} fill="#FDA4AF" />
      </G>
      <Shape d={LASER_PATHS.glow} fill="#F43F5E" fillOpacity={0.2} />
      <Shape d={LASER_PATHS.dot} fill="#F43F5E" />
    </>
  );
}

const FEATHER_PATHS = {
  vane: 'M42 5C24 5 10 17 12 36C22 37 29 34 33 29L28 28L36 25C38 23 39 20 40 18L35 18L41 14C42 11 42 8 42 5Z',
  highlight: 'M42 5C24 5 10 17 12 36C20 24 30 14 42 5Z',
  shaft: 'M6 43C14 32 24 20 35 12',
};

export function Feather() {
  return (
    <>
      <Shape d={FEATHER_PATHS.vane} fill="#22C3D6" />
      <Shape d={FEATHER_PATHS.highlight} fill="#7DE3EE" />
      <Shape d={FEATHER_PATHS.shaft} stroke="#0E8799" strokeWidth={2.2} />
    </>
  );
}

const BALL_PATHS = {
  looseStrand: 'M28 39C35 45 40 37 45 42',
  sphere: createCirclePath(22, 24, 17),
  strands:
    'M9 14C20 14 32 23 35 34M15 9C26 10 36 18 38 27M6 21C16 21 26 29 29 39M14 23C11 27 10 31 10 35M20 27C17 31 16 35 16 39M25 32C23 35 22 38 22 40',
};

export function Ball() {
  return (
    <>
      <Shape d={BALL_PATHS.looseStrand} stroke="#FB923C" strokeWidth={2.2} />
      <Shape d={BALL_PATHS.sphere} fill="#FB923C" />
      <Shape d={BALL_PATHS.strands} stroke="#FFE1C2" strokeWidth={1.8} />
    </>
  );
}
