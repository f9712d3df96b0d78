import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { getSelectedStyle } from './surfaceStyles';

interface CheckRowProps extends Omit<ListRowProps, 'leading' | 'onPress' | 'role'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** `radio` for one choice among several rows. */
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  isChecked,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      hasChevron={false}
      hasCompactEnds
      hasHaptic
      onPress={() => onChange(!isChecked)}
      leading={
        <View style={[styles.mark, isChecked && styles.checkedMark]}>
          {isChecked && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
        </View>
      }
    />
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    mark: {
      width: 26,
      height: 26,
      borderRadius: RADIUS.full,
      borderWidth: 2,
      borderColor: theme.colors.outline,
      alignItems: 'center',
      justifyContent: 'center',
    },
    checkedMark: getSelectedStyle(theme),
  });
}
