import type { ReactElement } from 'react';
import { formatResultWithUnit } from '../../domain/results/formatResultValue';
import type { Result } from '../../domain/results/result';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalization } from '../../hooks/useLocalization';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface DocumentResultRowProps extends Pick<ListRowProps, 'onPress' | 'actions' | 'trailing'> {
  result: Result;
}

export function DocumentResultRow({ result, ...rowProps }: DocumentResultRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <ListRow
      title={result.testName}
      subtitle={joinDetails(
        formatResultWithUnit(localization, result),
        localization.formatDate(result.takenOn),
      )}
      numberOfLines={2}
      hasCompactEnds
      {...rowProps}
    />
  );
}
