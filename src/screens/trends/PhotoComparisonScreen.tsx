import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { PhotoComparisonView } from '../../components/trends/PhotoComparisonView';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePhotoComparison } from '../../hooks/trends/usePhotoTimeline';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function PhotoComparisonScreen({
  route,
  navigation,
}: StackRouteProps<'PhotoComparison'>): ReactElement {
  const labels = useLocalization().text.trends.comparison;
  const comparisonQuery = usePhotoComparison(route.params.attachmentIds);
  return (
    <StackScreen title={labels.title} isScrollable={!comparisonQuery.data} isFullWidth>
      <QueryBoundary query={comparisonQuery}>
        {(comparison) =>
          comparison ? (
            <PhotoComparisonView {...comparison} />
          ) : (
            <EmptyState
              icon={ImageOff}
              title={labels.missingTitle}
              action={{ label: labels.missingAction, onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
