import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayOfMonth, type LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

interface DateTileProps {
  date: LocalDate;
  /** Drops the appointment colour, for a visit that is done or cancelled. */
  isMuted: boolean;
}

/** Decorative: the row around it names the date. */
export function DateTile({ date, isMuted }: DateTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatDate } = useLocalization();
  const color = isMuted ? 'onSurfaceVariant' : 'appointment';
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="headline" weight="extraBold" color={color} style={styles.day}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText variant="micro" weight="bold" color={color} style={styles.month}>
        {formatDate(date, 'shortMonth')}
      </AppText>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      // The month is drawn above the day but follows it, in the order of the row's accessible name.
      flexDirection: 'column-reverse',
      minWidth: 50,
      minHeight: 50,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceVariant,
    },
    month: { textTransform: 'uppercase' },
    day: { lineHeight: 24 },
  });
}
