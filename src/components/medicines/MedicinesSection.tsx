import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { isTreatmentActive, sortTreatments } from '../../domain/treatments/treatment';
import { useUpcomingDoseSources } from '../../hooks/medicines/useDoses';
import { useAllTreatments } from '../../hooks/medicines/useTreatments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReminderStatusNotice } from '../reminders/ReminderStatusNotice';
import { EmptyState } from '../ui/EmptyState';
import type { LabeledAction } from '../ui/LabeledAction';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionHeader } from '../ui/SectionHeader';
import { TodayDoses } from './TodayDoses';
import { TreatmentRow } from './TreatmentRow';

function NoMedicines({ addAction }: { addAction: LabeledAction }): ReactElement {
  const labels = useLocalization().text.medicines.list;
  const hasHistory = Boolean(useAllTreatments().data?.length);
  return (
    <EmptyState
      icon={Pill}
      title={hasHistory ? labels.noneActiveTitle : labels.emptyTitle}
      message={labels.emptyMessage}
      action={{ ...addAction, icon: Plus }}
    />
  );
}

export function MedicinesSection(): ReactElement {
  const labels = useLocalization().text.medicines.list;
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useUpcomingDoseSources();
  const treatments = sortTreatments(
    query.data?.treatments.filter((treatment) => isTreatmentActive(treatment, today)) ?? [],
  );
  const addAction = { label: labels.add, onPress: () => navigation.navigate('TreatmentEditor') };

  return (
    <ScreenBody addButton={treatments.length > 0 ? addAction : undefined}>
      <QueryBoundary query={query}>
        {(sources) =>
          treatments.length === 0 ? (
            <NoMedicines addAction={addAction} />
          ) : (
            <>
              <ReminderStatusNotice />
              <TodayDoses sources={sources} />
              <SectionHeader title={labels.current} caption={String(treatments.length)} />
              <RowGroup>
                {treatments.map((treatment) => (
                  <TreatmentRow key={treatment.id} treatment={treatment} sources={sources} today={today} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryBoundary>
    </ScreenBody>
  );
}
