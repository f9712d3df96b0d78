import type { Appointment } from '../../src/domain/appointments/appointment';
import type { Attachment } from '../../src/domain/attachments/attachment';
import type { Doctor } from '../../src/domain/doctors/doctor';
import type { MedicalDocument } from '../../src/domain/documents/document';
import type { DoseRecord } from '../../src/domain/doses/doseRecord';
import type { FrequentSymptom } from '../../src/domain/observations/frequentSymptom';
import type { Observation } from '../../src/domain/observations/observation';
import type { Profile } from '../../src/domain/profile/profile';
import type { Result } from '../../src/domain/results/result';
import type { Treatment } from '../../src/domain/treatments/treatment';

export interface SampleRecords {
  profile: Profile;
  observations: Observation[];
  /** Records only: whoever stores them supplies the files and corrects `sizeBytes`. */
  attachments: Attachment[];
  frequentSymptoms: FrequentSymptom[];
  doctors: Doctor[];
  appointments: Appointment[];
  treatments: Treatment[];
  doseRecords: DoseRecord[];
  documents: MedicalDocument[];
  results: Result[];
}
