import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import type { Treatment } from '../../domain/treatments/treatment';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDose, formatTreatmentPeriod } from '../../i18n/formatTreatment';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface TreatmentChainProps {
  /** Oldest first. */
  chain: readonly Treatment[];
  selectedId: string;
  today: LocalDate;
  onSelect: (treatment: Treatment) => void;
}

export function TreatmentChain({ chain, selectedId, today, onSelect }: TreatmentChainProps): ReactElement {
  const localization = useLocalization();
  return (
    <>
      <SectionHeader title={localization.text.medicines.detail.doseChanges} />
      <RowGroup>
        {[...chain].reverse().map((treatment) => (
          <ListRow
            key={treatment.id}
            title={formatDose(localization, treatment.dose, treatment.doseUnit) || treatment.name}
            subtitle={formatTreatmentPeriod(localization, treatment, today)}
            isSelected={treatment.id === selectedId}
            onPress={treatment.id === selectedId ? undefined : () => onSelect(treatment)}
          />
        ))}
      </RowGroup>
    </>
  );
}
