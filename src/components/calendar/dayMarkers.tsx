import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeverityBand } from '../../domain/observations/severity';
import { RADIUS } from '../../theme/metrics';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

/** The dot grows with the severity, so that the band does not depend on colour alone. */
const DOT_SIZES = { mild: 6, moderate: 9, severe: 12 };

/** A null `severity` draws a ring, so that it is not read as one of the bands. */
export function ObservationMarker({ severity }: { severity: number | null }): ReactElement {
  const { colors } = useTheme();
  const fillStyle =
    severity === null
      ? { borderWidth: 1.5, borderColor: colors.onSurfaceVariant }
      : { backgroundColor: colors[getSeverityColorTokens(severity).fill] };
  const size = DOT_SIZES[severity === null ? 'moderate' : getSeverityBand(severity)];
  return <View testID="observation-marker" style={[styles.dot, fillStyle, { width: size, height: size }]} />;
}

export function AppointmentMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <View testID="appointment-marker" style={[styles.diamond, { backgroundColor: colors.appointment }]} />
  );
}

export function AttachmentMarker(): ReactElement {
  return (
    <View testID="attachment-marker">
      <Icon icon={Paperclip} color="onSurfaceVariant" size={11} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.full },
  diamond: { width: 7, height: 7, margin: 1, borderRadius: 1, transform: [{ rotate: '45deg' }] },
});
