import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface AddRowProps {
  label: string;
  onPress: () => void;
}

export function AddRow({ label, onPress }: AddRowProps): ReactElement {
  return (
    <ListRow
      leading={<Icon icon={Plus} color="primaryText" size={26} />}
      title={label}
      titleColor="primaryText"
      hasChevron={false}
      hasCompactEnds
      onPress={onPress}
    />
  );
}
