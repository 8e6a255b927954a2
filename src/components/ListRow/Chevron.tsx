import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDownIcon from 'lucide-react-native/icons/chevrons-up-down';
import { useAppTheme } from '../../hooks/useAppTheme';

const ICONS = { link: ChevronRightIcon, picker: ChevronsUpDownIcon };

export function Chevron({ kind }: { kind: keyof typeof ICONS }) {
  const Icon = ICONS[kind];
  return <Icon color={useAppTheme().colors.mutedText} size={20} />;
}
