import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_MODERATE_SEVERITY, MIN_SEVERE_SEVERITY } from '../../domain/observations/severity';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { AppointmentMarker, AttachmentMarker, ObservationMarker } from './dayMarkers';

const BAND_SEVERITIES = [0, MIN_MODERATE_SEVERITY, MIN_SEVERE_SEVERITY];

/** Hidden from screen readers, because each day names its marks. */
export function CalendarLegend(): ReactElement {
  const { legend } = useLocalization().text.calendar;
  const entries = [
    {
      label: legend.observation,
      marker: BAND_SEVERITIES.map((severity) => <ObservationMarker key={severity} severity={severity} />),
    },
    { label: legend.appointment, marker: <AppointmentMarker /> },
    { label: legend.photos, marker: <AttachmentMarker /> },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, marker }) => (
        <View key={label} style={styles.entry}>
          {marker}
          <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  label: { marginLeft: SPACING.xs },
});
