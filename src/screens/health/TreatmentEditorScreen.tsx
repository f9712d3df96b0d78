import { useState, type ReactElement } from 'react';
import { TreatmentForm } from '../../components/medicines/editor/TreatmentForm';
import { MissingTreatment } from '../../components/medicines/MissingTreatment';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { isTreatmentCurrent, type Treatment } from '../../domain/treatments/treatment';
import { createBlankTreatment, createRestartedTreatment } from '../../domain/treatments/treatmentForm';
import { useTreatment } from '../../hooks/medicines/useTreatments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';
import { createId } from '../../services/createId';

export function TreatmentEditorScreen({
  route,
  navigation,
}: StackRouteProps<'TreatmentEditor'>): ReactElement {
  const { treatmentId, isRestart = false } = route.params ?? {};
  const labels = useLocalization().text.medicines.editor;
  const today = useToday();
  const query = useTreatment(treatmentId);
  const [newId] = useState(createId);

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
  if (!query.data) {
    return (
      <StackScreen title={title} leading="close">
        <QueryBoundary query={query}>{() => <MissingTreatment />}</QueryBoundary>
      </StackScreen>
    );
  }
  if (!isRestart) return renderForm(title, query.data);
  return renderForm(title, createRestartedTreatment(newId, query.data, today), () =>
    navigation.popTo('TreatmentDetail', { treatmentId: newId }),
  );
}
