import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { getSelectedStyle } from './surfaceStyles';

export interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress' | 'role'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. It is drawn here because the native one cannot reach high contrast. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]}>
            {isOn && <Icon icon={Check} color="primary" size={14} strokeWidth={3} />}
          </View>
        </View>
      }
    />
  );
}

function createStyles(theme: Theme) {
  const { colors } = theme;
  return StyleSheet.create({
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      borderWidth: 2,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    activeTrack: { ...getSelectedStyle(theme), alignItems: 'flex-end' },
    thumb: {
      width: 16,
      height: 16,
      marginHorizontal: 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.outline,
    },
    activeThumb: { width: 22, height: 22, marginHorizontal: 2, backgroundColor: colors.onPrimary },
  });
}
