import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A button with its icon above its label, for a `TileRow`. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={label} style={styles.tile}>
      <Icon icon={icon} color="primaryText" size={24} />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
});
