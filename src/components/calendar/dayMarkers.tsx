import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

/** A null `severity` draws a ring, so that it is not read as one of the bands. */
export function ObservationMarker({ severity }: { severity: number | null }): ReactElement {
  const { colors } = useTheme();
  const fillStyle =
    severity === null
      ? { borderWidth: 1.5, borderColor: colors.onSurfaceVariant }
      : { backgroundColor: colors[getSeverityColorTokens(severity).fill] };
  return <View testID="observation-marker" style={[styles.dot, fillStyle]} />;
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
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  diamond: { width: 7, height: 7, margin: 1, borderRadius: 1, transform: [{ rotate: '45deg' }] },
});
