import { findLatestBaselineResult, listRecordedTests } from '../../data/repositories/resultRepository';
import { listTreatmentsInRange } from '../../data/repositories/treatmentRepository';
import { createEmergencyCard, type EmergencyCard } from '../../domain/emergency/emergencyCard';
import { isTryptaseTest } from '../../domain/results/tryptase';
import type { LocalDate } from '../../domain/time/localDate';
import { listDoctors } from '../doctors/doctorService';
import { loadProfileFields } from '../profile/profileService';
import type { Services } from '../Services';

export async function loadEmergencyCard(services: Services, today: LocalDate): Promise<EmergencyCard> {
  const { database } = services;
  const [profile, doctors, treatments, baselineTryptase] = await Promise.all([
    loadProfileFields(services),
    listDoctors(services),
    database.runRead((sql) => listTreatmentsInRange(sql, { startDate: today, endDate: today })),
    database.runRead(async (sql) => {
      const testNames = (await listRecordedTests(sql)).map(({ testName }) => testName);
      return findLatestBaselineResult(sql, testNames.filter(isTryptaseTest));
    }),
  ]);
  return createEmergencyCard({ profile, doctors, treatments, baselineTryptase }, today);
}
