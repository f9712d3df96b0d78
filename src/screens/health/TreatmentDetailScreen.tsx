import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { DeleteTreatmentButton } from '../../components/medicines/DeleteTreatmentButton';
import { TreatmentActions } from '../../components/medicines/TreatmentActions';
import { TreatmentChain } from '../../components/medicines/TreatmentChain';
import { TreatmentDoses } from '../../components/medicines/TreatmentDoses';
import { TreatmentSummary } from '../../components/medicines/TreatmentSummary';
import { ReminderStatusNotice } from '../../components/reminders/ReminderStatusNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackScreen } from '../../components/ui/StackScreen';
import {
  hasReminders,
  isTreatmentActive,
  isTreatmentCurrent,
  type Treatment,
} from '../../domain/treatments/treatment';
import { useTreatmentDetail } from '../../hooks/medicines/useTreatments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

const INITIAL_DOSE_COUNT = 5;
const DOSE_PAGE_SIZE = 30;

export function TreatmentDetailScreen({
  route,
  navigation,
}: StackRouteProps<'TreatmentDetail'>): ReactElement {
  const { treatmentId } = route.params;
  const { common, medicines } = useLocalization().text;
  const today = useToday();
  const [maxDoseCount, setMaxDoseCount] = useState(INITIAL_DOSE_COUNT);
  const query = useTreatmentDetail(treatmentId, maxDoseCount);
  const detail = query.data;
  const title = medicines.detail.title;

  if (!detail)
    return <RecordFallbackScreen title={title} missingTitle={medicines.detail.missingTitle} query={query} />;

  const { treatment, chain, doseRecordCount } = detail;
  const isCurrent = isTreatmentCurrent(treatment, today);
  // Restarting beside an active successor would double its reminders.
  const canRestart = !chain.some((member) => isTreatmentActive(member, today));
  const showTreatment = ({ id }: Treatment): void => navigation.setParams({ treatmentId: id });
  const openEditor = (isRestart: boolean): void =>
    navigation.navigate('TreatmentEditor', { treatmentId, isRestart });

  return (
    <StackScreen
      title={title}
      actions={<IconButton icon={Pencil} label={common.edit} onPress={() => openEditor(false)} />}
      footer={
        canRestart && (
          <Button icon={RotateCcw} label={medicines.detail.restart} onPress={() => openEditor(true)} />
        )
      }
    >
      {isTreatmentActive(treatment, today) && hasReminders(treatment) && <ReminderStatusNotice />}
      <TreatmentSummary treatment={treatment} today={today} />
      {isCurrent && <TreatmentActions treatment={treatment} today={today} onDoseChanged={showTreatment} />}
      {treatment.notes !== '' && (
        <>
          <SectionHeader title={common.notes} />
          <Card>
            <AppText selectable>{treatment.notes}</AppText>
          </Card>
        </>
      )}
      {chain.length > 1 && (
        <TreatmentChain chain={chain} selectedId={treatment.id} today={today} onSelect={showTreatment} />
      )}
      {(treatment.startDate <= today || doseRecordCount > 0) && (
        <TreatmentDoses
          detail={detail}
          today={today}
          onShowMore={() => setMaxDoseCount(maxDoseCount + DOSE_PAGE_SIZE)}
        />
      )}
      <DeleteTreatmentButton
        treatment={treatment}
        doseRecordCount={doseRecordCount}
        canStop={isCurrent}
        onDeleted={() => navigation.goBack()}
      />
    </StackScreen>
  );
}
