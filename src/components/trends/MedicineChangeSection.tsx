import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartMarker } from '../../domain/charts/dailyChart';
import { useLocalization } from '../../hooks/useLocalization';
import { formatMedicineChange } from '../../i18n/formatMedicineChange';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ExpandableSection } from './ExpandableSection';

/** The legend of the charts' markers, newest change first. */
export function MedicineChangeSection({ markers }: { markers: readonly ChartMarker[] }): ReactElement {
  const styles = useStyles(createStyles);
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const labels = localization.text.trends.medicineChanges;
  const rows = markers.flatMap(({ number, changes }) =>
    changes.map((change) => ({
      key: `${change.treatment.id}-${change.type}`,
      markerNumber: number,
      title: formatMedicineChange(localization, change),
      date: localization.formatDate(change.date),
      treatmentId: change.treatment.id,
    })),
  );

  return (
    <ExpandableSection title={labels.title} info={labels.info} items={rows.reverse()}>
      {(visibleRows) => (
        <RowGroup>
          {visibleRows.map(({ key, markerNumber, title, date, treatmentId }) => (
            <ListRow
              key={key}
              title={title}
              subtitle={date}
              accessibilityLabel={joinLabels(labels.marker(markerNumber), title, date)}
              onPress={() => navigation.navigate('TreatmentDetail', { treatmentId })}
              leading={
                <View style={styles.badge}>
                  <AppText
                    variant="caption"
                    color="appointment"
                    weight="bold"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  >
                    {markerNumber}
                  </AppText>
                </View>
              }
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    badge: {
      minWidth: 26,
      minHeight: 26,
      paddingHorizontal: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      borderWidth: 2,
      borderColor: colors.appointment,
    },
  });
}
