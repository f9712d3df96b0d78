import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useDayItems } from '../../hooks/calendar/useCalendar';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppointmentRow } from '../care/AppointmentRow';
import { ObservationRow } from '../journal/ObservationRow';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

export interface DayItemReference {
  type: 'observation' | 'appointment';
  id: string;
}

interface DayItemListProps {
  date: LocalDate;
  today: LocalDate;
  selectedId: string | undefined;
  onSelect: (item: DayItemReference) => void;
}

export function DayItemList({ date, today, selectedId, onSelect }: DayItemListProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const navigation = useAppNavigation();
  const itemsQuery = useDayItems(date);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const { common, calendar, care } = text;
  const title = formatDate(date, 'weekdayDayMonth');
  const isFuture = date > today;
  const observationAction = {
    label: calendar.addObservation,
    onPress: () => navigation.navigate('ObservationEditor', { date }),
  };
  const appointmentAction = {
    label: care.appointments.add,
    onPress: () => navigation.navigate('AppointmentEditor', { date }),
  };

  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: common.add,
          accessibilityLabel: calendar.addToDay,
          onPress: isFuture ? appointmentAction.onPress : () => setIsAddSheetOpen(true),
        }}
      />
      <QueryBoundary query={itemsQuery} isCompact>
        {({ appointments, observations }) =>
          appointments.length + observations.length === 0 ? (
            <EmptyState
              isCompact
              icon={CalendarDays}
              title={isFuture ? calendar.nothingPlanned : calendar.nothingRecorded}
              action={isFuture ? appointmentAction : observationAction}
            />
          ) : (
            <RowGroup>
              {appointments.map((appointment) => (
                <AppointmentRow
                  key={appointment.id}
                  appointment={appointment}
                  isSelected={appointment.id === selectedId}
                  onPress={() => onSelect({ type: 'appointment', id: appointment.id })}
                />
              ))}
              {observations.map((observation) => (
                <ObservationRow
                  key={observation.id}
                  observation={observation}
                  isSelected={observation.id === selectedId}
                  onPress={() => onSelect({ type: 'observation', id: observation.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
      <Sheet isOpen={isAddSheetOpen} title={title} onClose={() => setIsAddSheetOpen(false)}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={NotebookPen} />}
            title={observationAction.label}
            onPress={observationAction.onPress}
          />
          <ListRow
            leading={<IconTile icon={Stethoscope} color="appointment" />}
            title={appointmentAction.label}
            onPress={appointmentAction.onPress}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
