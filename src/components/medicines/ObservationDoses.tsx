import { useState, type ReactElement } from 'react';
import type { RecordedDose } from '../../domain/doses/dayDoses';
import { useDoseActions } from '../../hooks/medicines/useDoseActions';
import { useObservationDoses } from '../../hooks/medicines/useDoses';
import { useLocalization } from '../../hooks/useLocalization';
import { ErrorState } from '../ui/ErrorState';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { EditDoseSheet } from './EditDoseSheet';
import { RecordedDoseRow } from './RecordedDoseRow';

/** The "Medicines taken" section of an observation. Renders nothing without a dose. */
export function ObservationDoses({ observationId }: { observationId: string }): ReactElement | null {
  const { text } = useLocalization();
  const query = useObservationDoses(observationId);
  const { removeDose } = useDoseActions();
  const [editedDose, setEditedDose] = useState<RecordedDose | null>(null);
  if (query.isLoadingError) return <ErrorState isCompact onRetry={() => void query.refetch()} />;
  if (!query.data?.length) return null;

  return (
    <>
      <SectionHeader title={text.medicines.doses.medicinesTaken} />
      <RowGroup>
        {query.data.map((dose) => (
          <RecordedDoseRow key={dose.record.id} dose={dose} onPress={() => setEditedDose(dose)} />
        ))}
      </RowGroup>
      {editedDose && (
        <EditDoseSheet dose={editedDose} onRemove={removeDose} onClose={() => setEditedDose(null)} />
      )}
    </>
  );
}
