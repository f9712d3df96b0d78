import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { FrequentSymptomList } from '../../components/journal/FrequentSymptomList';
import { FrequentSymptomSheet } from '../../components/journal/FrequentSymptomSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import type { FrequentSymptom } from '../../domain/observations/frequentSymptom';
import { useFrequentSymptoms } from '../../hooks/journal/useFrequentSymptoms';
import { useLocalization } from '../../hooks/useLocalization';

export function FrequentSymptomsScreen(): ReactElement {
  const { frequent } = useLocalization().text.journal;
  const query = useFrequentSymptoms();
  const [sheet, setSheet] = useState<{ symptom?: FrequentSymptom } | null>(null);
  const addAction = { label: frequent.add, onPress: () => setSheet({}) };
  return (
    <StackScreen title={frequent.title} addButton={query.data?.length ? addAction : undefined}>
      <QueryBoundary query={query}>
        {(symptoms) =>
          symptoms.length === 0 ? (
            <EmptyState
              icon={Star}
              title={frequent.emptyTitle}
              message={frequent.emptyMessage}
              action={{ ...addAction, icon: Plus }}
            />
          ) : (
            <FrequentSymptomList symptoms={symptoms} onEdit={(symptom) => setSheet({ symptom })} />
          )
        }
      </QueryBoundary>
      {sheet && (
        <FrequentSymptomSheet
          symptom={sheet.symptom}
          allSymptoms={query.data ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}
