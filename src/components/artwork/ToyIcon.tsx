import { type ComponentType, memo } from 'react';
import type { Toy } from '../../types/session';
import { ArtworkCanvas } from './ArtworkCanvas';
import { Ball, Feather, Laser, Wand } from './layers/toys';

const TOY_LAYERS: Record<Toy, ComponentType> = {
  wand: Wand,
  laser: Laser,
  feather: Feather,
  ball: Ball,
};

interface Props {
  toy: Toy;
  size: number;
}

export const ToyIcon = memo(function ToyIconArtwork({ toy, size }: Props) {
  const ToyLayer = TOY_LAYERS[toy];

  return (
    <ArtworkCanvas size={size} viewBoxSize={48}>
      <ToyLayer />
    </ArtworkCanvas>
  );
});
