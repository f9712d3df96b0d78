import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

interface ChipGroupProps {
  children: ReactNode;
  role?: 'group' | 'radiogroup';
  accessibilityLabel?: string;
}

export function ChipGroup({ children, role = 'group', accessibilityLabel }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
