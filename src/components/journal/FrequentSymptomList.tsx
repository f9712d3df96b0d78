import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hasManualOrder, type FrequentSymptom } from '../../domain/observations/frequentSymptom';
import {
  useMoveFrequentSymptom,
  useResetFrequentSymptomOrder,
} from '../../hooks/journal/useFrequentSymptoms';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface FrequentSymptomListProps {
  symptoms: readonly FrequentSymptom[];
  onEdit: (symptom: FrequentSymptom) => void;
}

export function FrequentSymptomList({ symptoms, onEdit }: FrequentSymptomListProps): ReactElement {
  const { common, journal } = useLocalization().text;
  const { frequent } = journal;
  const { showError } = useErrorToast();
  const move = useMoveFrequentSymptom();
  const resetOrder = useResetFrequentSymptomOrder();

  function moveSymptom({ id, label }: FrequentSymptom, index: number, offset: number): void {
    const announcement = joinLabels(label, common.countOfTotal(index + offset + 1, symptoms.length));
    move.mutate(
      { id, offset },
      { onSuccess: () => AccessibilityInfo.announceForAccessibility(announcement), onError: showError },
    );
  }

  return (
    <>
      {hasManualOrder(symptoms) ? (
        <SectionHeader
          title={frequent.manualOrder}
          action={{
            label: frequent.sortByUse,
            onPress: () => resetOrder.mutate(undefined, { onError: showError }),
          }}
        />
      ) : (
        <SectionHeader title={frequent.automaticOrder} />
      )}
      <RowGroup>
        {symptoms.map((symptom, index) => (
          <ListRow
            key={symptom.id}
            title={symptom.label}
            subtitle={frequent.useCount(symptom.useCount)}
            onPress={() => onEdit(symptom)}
            actions={
              <>
                <IconButton
                  icon={ArrowUp}
                  variant="plain"
                  label={frequent.moveUp(symptom.label)}
                  isDisabled={index === 0}
                  onPress={() => moveSymptom(symptom, index, -1)}
                />
                <IconButton
                  icon={ArrowDown}
                  variant="plain"
                  label={frequent.moveDown(symptom.label)}
                  isDisabled={index === symptoms.length - 1}
                  onPress={() => moveSymptom(symptom, index, 1)}
                />
              </>
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {frequent.editHint}
      </AppText>
    </>
  );
}
