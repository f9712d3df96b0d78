import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip } from './Chip';

interface ToggleChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** The plus is as wide as the tick that replaces it, so selecting a chip moves none of its neighbours. */
export function ToggleChip(props: ToggleChipProps): ReactElement {
  return <Chip {...props} icon={Plus} />;
}
