import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Summary } from '../../domain/summary/summary';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { BarList } from '../ui/BarList';
import { Card } from '../ui/Card';
import { ExpandableSection } from './ExpandableSection';

const FILTER_NAMES = { symptoms: 'symptom', triggers: 'trigger' } as const;

interface LabelCountSectionProps {
  summary: Summary;
  field: keyof typeof FILTER_NAMES;
}

/** Symptoms or triggers by number of days. Each opens its entries of the same range. */
export function LabelCountSection({ summary, field }: LabelCountSectionProps): ReactElement {
  const { text } = useLocalization();
  const navigation = useAppNavigation();
  const { title, info, empty } = text.trends[field];
  const items = summary[field].map(({ label, dayCount }) => ({
    label,
    value: dayCount,
    valueText: text.common.dayCount(dayCount),
    onPress: () =>
      navigation.navigate('JournalSearch', { [FILTER_NAMES[field]]: label, range: summary.range }),
  }));
  return (
    <ExpandableSection title={title} info={info} emptyMessage={empty} items={items}>
      {(visibleItems) => (
        <Card style={styles.card}>
          <BarList items={visibleItems} />
        </Card>
      )}
    </ExpandableSection>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
