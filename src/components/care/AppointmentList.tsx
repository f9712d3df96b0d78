import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import { useAppointmentLists } from '../../hooks/care/useAppointments';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { AppointmentRow } from './AppointmentRow';

interface AppointmentListProps {
  /** Null lists the appointments of every doctor. */
  doctorId: string | null;
  selectedId?: string;
  onSelect: (appointmentId: string) => void;
}

export function AppointmentList({ doctorId, selectedId, onSelect }: AppointmentListProps): ReactElement {
  const { appointments } = useLocalization().text.care;
  const [pastPageCount, setPastPageCount] = useState(1);
  const listsQuery = useAppointmentLists(doctorId, pastPageCount);

  function renderRows(rows: AppointmentWithDoctor[]): ReactElement {
    return (
      <RowGroup>
        {rows.map((appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            isSelected={appointment.id === selectedId}
            onPress={() => onSelect(appointment.id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <QueryBoundary query={listsQuery} isCompact>
      {({ upcoming, past, hasMorePast }) => (
        <>
          <SectionHeader title={appointments.upcoming} />
          {upcoming.length > 0 ? (
            renderRows(upcoming)
          ) : (
            <EmptyState
              isCompact
              icon={CalendarPlus}
              iconColor="appointment"
              title={appointments.noneUpcoming}
            />
          )}
          {past.length > 0 && <SectionHeader title={appointments.past} />}
          {past.length > 0 && renderRows(past)}
          {hasMorePast && (
            <Button
              variant="text"
              label={appointments.showEarlier}
              onPress={() => setPastPageCount(pastPageCount + 1)}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
