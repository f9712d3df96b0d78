import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatResultValue, formatResultWithUnit } from '../../domain/results/formatResultValue';
import { formatUnit } from '../../domain/results/formatUnit';
import type { Result } from '../../domain/results/result';
import { joinDetails } from '../../domain/text/joinDetails';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';

/** A longer value goes under the title, since it would leave the title no room. */
const MAX_TRAILING_VALUE_LENGTH = 20;

interface ResultRowProps {
  result: Result;
  /** For a list of one test: the date is the title, and the reference range is shown. */
  isInSeries?: boolean;
}

/** Opens the result's editor. */
export function ResultRow({ result, isInSeries = false }: ResultRowProps): ReactElement {
  const localization = useLocalization();
  const { text, formatDate, formatTime } = localization;
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { testName, takenOn, takenTime, sampleContext, referenceRange, comment, documentId } = result;

  const dateText = joinLabels(formatDate(takenOn), takenTime && formatTime(takenTime));
  const title = isInSeries ? dateText : testName;
  const valueWithUnit = formatResultWithUnit(localization, result);
  const unit = formatUnit(result.unit);
  const isValueLong = valueWithUnit.length > MAX_TRAILING_VALUE_LENGTH;
  const details = joinDetails(
    !isInSeries && dateText,
    sampleContext && text.results.sampleContexts[sampleContext],
    isInSeries && referenceRange && `${text.results.referenceRange} ${referenceRange}`,
    comment,
  );
  const sentence = isValueLong
    ? joinLabels(title, valueWithUnit, details)
    : joinLabels(title, details, valueWithUnit);

  return (
    <ListRow
      title={isValueLong ? `${title}\n${valueWithUnit}` : title}
      subtitle={details}
      value={hasLargeText && !isValueLong ? valueWithUnit : undefined}
      accessibilityLabel={joinLabels(sentence, documentId && text.results.hasDocument)}
      trailing={
        <>
          {documentId !== null && <Icon icon={Paperclip} color="onSurfaceVariant" size={16} />}
          {!hasLargeText && !isValueLong && (
            <AppText variant="heading" align="right" isTabular style={styles.value}>
              {formatResultValue(localization, result)}
              {unit !== '' && <AppText variant="caption" color="onSurfaceVariant">{` ${unit}`}</AppText>}
            </AppText>
          )}
        </>
      }
      onPress={() => navigation.navigate('ResultEditor', { resultId: result.id })}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
