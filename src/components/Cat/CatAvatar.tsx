import type { Expression } from '../../domain/artwork/expressions';
import type { Cat } from '../../types/cat';
import { CatFace } from '../artwork/CatFace';
import { Photo } from '../Photo/Photo';

interface Props {
  cat: Cat;
  size: number;
  expression?: Expression;
}

/** The cat's photo, or its drawn face when it has no photo or the file is missing. */
export function CatAvatar({ cat, size, expression }: Props) {
  const face = <CatFace coat={cat.coat} expression={expression} size={size} />;
  if (cat.photoUri === null) {
    return face;
  }
  return (
    <Photo
      source={cat.photoUri}
      placeholder={face}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
