import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Observation } from '../../domain/observations/observation';
import { getSeverityBand } from '../../domain/observations/severity';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDuration } from '../../i18n/formatObservation';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { MoodIcon } from '../ui/MoodIcon';
import { SeverityBadge } from '../ui/SeverityBadge';
import { TileRow } from '../ui/TileRow';

interface FactTileProps {
  label: string;
  value: string;
  accessibilityLabel?: string;
  children: ReactNode;
}

function FactTile({
  label,
  value,
  accessibilityLabel = joinLabels(label, value),
  children,
}: FactTileProps): ReactElement {
  return (
    <Card accessibilityLabel={accessibilityLabel} style={styles.tile}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <View>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="label">{value}</AppText>
      </View>
    </Card>
  );
}

/** One tile for each of the severity, mood and duration that was entered. */
export function ObservationFacts({ observation }: { observation: Observation }): ReactElement | null {
  const localization = useLocalization();
  const { common, journal } = localization.text;
  const { severity, mood, durationMinutes } = observation;
  if (severity === null && mood === null && durationMinutes === null) return null;
  return (
    <TileRow minTileWidth={104}>
      {severity !== null && (
        <FactTile
          label={common.severity}
          value={common.severityBands[getSeverityBand(severity)]}
          accessibilityLabel={joinLabels(
            common.severityValue(severity),
            common.severityBands[getSeverityBand(severity)],
          )}
        >
          <SeverityBadge severity={severity} />
        </FactTile>
      )}
      {mood !== null && (
        <FactTile label={common.mood} value={common.moodLabel(mood)}>
          <MoodIcon mood={mood} color="onSurface" size={30} />
        </FactTile>
      )}
      {durationMinutes !== null && (
        <FactTile label={journal.duration} value={formatDuration(localization, durationMinutes)}>
          <Icon icon={Timer} size={28} />
        </FactTile>
      )}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  symbol: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
});
