import type { Coat } from '../../types/cat';
import type { HexColor } from './colors';

export type CoatPattern =
  | { type: 'striped' | 'bicolor' | 'colorpoint'; color: HexColor }
  | { type: 'patched' | 'mottled'; color: HexColor; secondaryColor: HexColor };

export interface CoatPalette {
  /** Fills the avatar's circle. Light in both color schemes, so dark fur stays visible. */
  background: HexColor;
  fur: HexColor;
  /** Separates near-white fur from a light background. */
  outline?: HexColor;
  chest: HexColor;
  paws: HexColor;
  tail: HexColor;
  iris: HexColor;
  eyelid: HexColor;
  mouth: HexColor;
  whiskers: HexColor;
  muzzle?: HexColor;
  pattern?: CoatPattern;
}

export const COAT_PALETTES: Record<Coat, CoatPalette> = {
  calico: {
    background: '#FFE3C7',
    fur: '#FFF7EC',
    outline: '#EBDCC8',
    chest: '#FFFFFF',
    paws: '#FFFFFF',
    tail: '#F09A45',
    iris: '#8DBF5A',
    eyelid: '#4A3B35',
    mouth: '#4A3B35',
    whiskers: '#B9A896',
    pattern: { type: 'patched', color: '#F09A45', secondaryColor: '#40363A' },
  },
  tuxedo: {
    background: '#D8E8FF',
    fur: '#30323D',
    chest: '#FFFFFF',
    paws: '#FFFFFF',
    tail: '#30323D',
    iris: '#B8DB6B',
    eyelid: '#F4EFE8',
    mouth: '#4A3B35',
    whiskers: '#FFFFFF',
    pattern: { type: 'bicolor', color: '#FFFFFF' },
  },
  tortie: {
    background: '#FFE0D2',
    fur: '#47352F',
    chest: '#C9793A',
    paws: '#DC9450',
    tail: '#47352F',
    iris: '#F5C84C',
    eyelid: '#FBE7CF',
    mouth: '#FBE7CF',
    whiskers: '#FBE7CF',
    pattern: { type: 'mottled', color: '#CF7C38', secondaryColor: '#E5A562' },
  },
  tabby: {
    background: '#E3F3D4',
    fur: '#B39778',
    chest: '#F3E6D2',
    paws: '#F3E6D2',
    tail: '#B39778',
    iris: '#9CCB63',
    eyelid: '#4A3B35',
    mouth: '#4A3B35',
    whiskers: '#FFF6E8',
    muzzle: '#F3E6D2',
    pattern: { type: 'striped', color: '#6F5843' },
  },
  black: {
    background: '#E7E0FF',
    fur: '#2B2C36',
    chest: '#3B3D4B',
    paws: '#3B3D4B',
    tail: '#2B2C36',
    iris: '#FAD54E',
    eyelid: '#C9CBDA',
    mouth: '#C9CBDA',
    whiskers: '#C9CBDA',
    muzzle: '#383A47',
  },
  white: {
    background: '#D6EEFB',
    fur: '#FFFFFF',
    outline: '#DFE3EA',
    chest: '#F3F4F8',
    paws: '#FFFFFF',
    tail: '#E6E9F0',
    iris: '#7CC0F0',
    eyelid: '#4A3B35',
    mouth: '#4A3B35',
    whiskers: '#B7BDC9',
  },
  ginger: {
    background: '#FFF0C4',
    fur: '#F5A04A',
    chest: '#FFEBD0',
    paws: '#FFEBD0',
    tail: '#F5A04A',
    iris: '#93C65C',
    eyelid: '#5A3620',
    mouth: '#5A3620',
    whiskers: '#FFF6E8',
    muzzle: '#FFEBD0',
    pattern: { type: 'striped', color: '#DB7526' },
  },
  grey: {
    background: '#FCE1EE',
    fur: '#939DB0',
    chest: '#BAC2D1',
    paws: '#BAC2D1',
    tail: '#939DB0',
    iris: '#F5BE4C',
    eyelid: '#333848',
    mouth: '#333848',
    whiskers: '#F2F4F8',
    muzzle: '#BAC2D1',
  },
  other: {
    background: '#D3F3EC',
    fur: '#F1E1C9',
    chest: '#FBF2E3',
    paws: '#7A5D4E',
    tail: '#7A5D4E',
    iris: '#7CC0F0',
    eyelid: '#FBEBD6',
    mouth: '#FBEBD6',
    whiskers: '#A58D78',
    pattern: { type: 'colorpoint', color: '#7A5D4E' },
  },
};
