import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Appointment, AppointmentWithDoctor } from '../../domain/appointments/appointment';
import { getAppointmentPhase } from '../../domain/appointments/appointmentTime';
import type { VisitPeriod } from '../../domain/appointments/visitPeriod';
import {
  findAppointment,
  listAppointmentsFrom,
  loadAppointmentLists,
  type AppointmentLists,
} from '../../services/appointments/appointmentQueries';
import {
  deleteAppointment,
  saveAppointment,
  setAppointmentStatus,
  type SaveAppointmentInput,
  type StatusChange,
} from '../../services/appointments/appointmentService';
import { loadVisitPeriod } from '../../services/appointments/loadVisitPeriod';
import { useCurrentTime, useToday } from '../useCurrentTime';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

const PAST_PAGE_SIZE = 20;

/** The data is null when `appointmentId` is absent or names no appointment. */
export function useAppointment(
  appointmentId: string | undefined,
): UseQueryResult<AppointmentWithDoctor | null> {
  return useServiceQuery(['appointment', appointmentId], async (services) =>
    appointmentId === undefined ? null : findAppointment(services, appointmentId),
  );
}

export function useAppointmentLists(
  doctorId: string | null,
  pastPageCount = 1,
): UseQueryResult<AppointmentLists> {
  const options = { today: useToday(), doctorId, pastLimit: pastPageCount * PAST_PAGE_SIZE };
  return useServiceQuery(
    ['appointmentLists', options],
    (services) => loadAppointmentLists(services, options),
    {
      placeholderData: keepPreviousData,
    },
  );
}

/** Returns the appointments from today on that are neither done nor cancelled, soonest first. Empty while loading. */
export function useOpenAppointments(): AppointmentWithDoctor[] {
  const today = useToday();
  const { data: appointments = [] } = useServiceQuery(['appointmentsFrom', today], (services) =>
    listAppointmentsFrom(services, today),
  );
  return appointments.filter(({ status }) => status === 'upcoming');
}

/** Returns the open appointments that have not started. */
export function useFutureAppointments(): AppointmentWithDoctor[] {
  const currentTime = useCurrentTime();
  return useOpenAppointments().filter(
    (appointment) => getAppointmentPhase(appointment, currentTime) === 'upcoming',
  );
}

export function useVisitPeriod(appointment: Appointment): UseQueryResult<VisitPeriod> {
  const { doctorId, startsAt } = appointment;
  return useServiceQuery(['visitPeriod', doctorId, startsAt, useToday()], (services) =>
    loadVisitPeriod(services, appointment),
  );
}

export function useSaveAppointment(): UseMutationResult<Appointment, Error, SaveAppointmentInput> {
  return useServiceMutation(saveAppointment);
}

export function useSetAppointmentStatus(): UseMutationResult<void, Error, StatusChange> {
  return useServiceMutation(setAppointmentStatus);
}

export function useDeleteAppointment(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteAppointment);
}
