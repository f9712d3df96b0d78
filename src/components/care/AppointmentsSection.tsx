import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppointmentLists } from '../../hooks/care/useAppointments';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { ScreenBody } from '../ui/ScreenBody';
import { AppointmentList } from './AppointmentList';

interface AppointmentsSectionProps {
  selectedId: string | undefined;
  onSelect: (appointmentId: string) => void;
}

export function AppointmentsSection({ selectedId, onSelect }: AppointmentsSectionProps): ReactElement {
  const { appointments } = useLocalization().text.care;
  const navigation = useAppNavigation();
  const listsQuery = useAppointmentLists(null);
  const hasAppointments = Boolean(listsQuery.data?.upcoming[0] ?? listsQuery.data?.past[0]);
  const addAction = { label: appointments.add, onPress: () => navigation.navigate('AppointmentEditor') };

  return (
    <ScreenBody addButton={hasAppointments ? addAction : undefined}>
      <QueryBoundary query={listsQuery}>
        {() =>
          hasAppointments ? (
            <AppointmentList doctorId={null} selectedId={selectedId} onSelect={onSelect} />
          ) : (
            <EmptyState
              icon={CalendarPlus}
              title={appointments.emptyTitle}
              message={appointments.emptyMessage}
              action={{ ...addAction, icon: Plus }}
            />
          )
        }
      </QueryBoundary>
    </ScreenBody>
  );
}
