import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorToken;
}

/** The tinted square that leads a `ListRow`. */
export function IconTile({ icon, color = 'primaryText' }: IconTileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      width: 38,
      height: 38,
      borderRadius: RADIUS.control,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
  });
}
