import type { ReactElement } from 'react';
import { TreatmentForm } from '../../components/medicines/editor/TreatmentForm';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { isTreatmentCurrent, type Treatment } from '../../domain/treatments/treatment';
import { createBlankTreatment, createRestartedTreatment } from '../../domain/treatments/treatmentForm';
import { useTreatment } from '../../hooks/medicines/useTreatments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useNewId } from '../../hooks/useNewId';
import type { StackRouteProps } from '../../navigation/routes';

export function TreatmentEditorScreen({
  route,
  navigation,
}: StackRouteProps<'TreatmentEditor'>): ReactElement {
  const { treatmentId, isRestart = false } = route.params ?? {};
  const { editor: labels, detail } = useLocalization().text.medicines;
  const today = useToday();
  const query = useTreatment(treatmentId);
  const newId = useNewId();

  function renderForm(
    title: string,
    treatment: Treatment,
    onSaved = () => navigation.goBack(),
  ): ReactElement {
    const canChangeDose = treatment.id === treatmentId && isTreatmentCurrent(treatment, today);
    return (
      <TreatmentForm
        title={title}
        initialTreatment={treatment}
        canChangeDose={canChangeDose}
        onSaved={onSaved}
      />
    );
  }

  if (treatmentId === undefined) return renderForm(labels.newTitle, createBlankTreatment(newId, today));

  const title = isRestart ? labels.restartTitle : labels.editTitle;
  if (!query.data)
    return <RecordFallbackScreen title={title} missingTitle={detail.missingTitle} query={query} />;
  if (!isRestart) return renderForm(title, query.data);
  return renderForm(title, createRestartedTreatment(newId, query.data, today), () =>
    navigation.popTo('TreatmentDetail', { treatmentId: newId }),
  );
}
