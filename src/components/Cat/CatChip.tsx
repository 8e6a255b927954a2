import type { Cat } from '../../types/cat';
import { Chip } from '../Choice/Chip';
import type { ChoiceProps } from '../Choice/Choice';
import { CatAvatar } from './CatAvatar';

export function CatChip({ cat, ...choiceProps }: ChoiceProps & { cat: Cat }) {
  return <Chip {...choiceProps} label={cat.name} avatar={<CatAvatar cat={cat} size={34} />} />;
}
