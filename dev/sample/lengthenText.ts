import { MAX_FREQUENT_SYMPTOM_LENGTH } from '../../src/domain/observations/frequentSymptom';
import { MAX_NOTES_LENGTH } from '../../src/domain/observations/observation';
import type { SampleRecords } from './SampleRecords';

// The long word has no break opportunity, and the markup must show as text.
const FILLER =
  ' with Mastzellaktivierungssyndromverlaufskontrolluntersuchung, <b>"quoted"</b> & much more detail than fits on a line';
const LABEL_LENGTH = 130;

/** Keeps `text` as the prefix, so that steps find a record by its usual name. */
function extendText(text: string, length: number): string {
  return text.padEnd(length, FILLER).trim();
}

function extendLabel(label: string): string {
  return extendText(label, LABEL_LENGTH);
}

function extendParagraph(paragraph: string): string {
  return extendText(paragraph, MAX_NOTES_LENGTH);
}

function extendSymptom(symptom: string): string {
  return extendText(symptom, MAX_FREQUENT_SYMPTOM_LENGTH);
}

function lengthenProfile({ profile }: SampleRecords): SampleRecords['profile'] {
  return {
    ...profile,
    fullName: extendLabel(profile.fullName ?? ''),
    diagnosisDetails: extendLabel(profile.diagnosisDetails),
    history: extendParagraph(profile.history),
    allergies: profile.allergies.map(extendLabel),
    triggers: profile.triggers.map(extendLabel),
    medicinesToAvoid: profile.medicinesToAvoid.map(extendLabel),
    medicinesTolerated: profile.medicinesTolerated.map(extendLabel),
    emergencyNotes: extendParagraph(profile.emergencyNotes),
    emergencyContacts: profile.emergencyContacts.map((contact) => ({
      ...contact,
      name: extendLabel(contact.name),
    })),
  };
}

/** Returns `records` with very long text in every text field. */
export function lengthenText(records: SampleRecords): SampleRecords {
  return {
    ...records,
    profile: lengthenProfile(records),
    observations: records.observations.map((observation) => ({
      ...observation,
      symptoms: observation.symptoms.map((symptom, index) =>
        (index === 0 ? extendSymptom : extendLabel)(symptom),
      ),
      triggers: observation.triggers.map(extendLabel),
      notes: extendParagraph(observation.notes),
    })),
    frequentSymptoms: records.frequentSymptoms.map((symptom) => ({
      ...symptom,
      label: extendSymptom(symptom.label),
    })),
    doctors: records.doctors.map((doctor) => ({
      ...doctor,
      name: extendLabel(doctor.name),
      specialty: extendLabel(doctor.specialty),
      email: 'secretariat.of.the.reference.centre.for.mast.cell.disorders@university-hospital.example.org',
      address: extendLabel(doctor.address),
      notes: extendParagraph(doctor.notes),
    })),
    appointments: records.appointments.map((appointment) => ({
      ...appointment,
      title: extendLabel(appointment.title),
      place: extendLabel(appointment.place),
      prepItems: appointment.prepItems.map((item) => ({ ...item, text: extendLabel(item.text) })),
      visitNotes: extendParagraph(appointment.visitNotes),
    })),
    treatments: records.treatments.map((treatment) => ({
      ...treatment,
      name: extendLabel(treatment.name),
      frequency: extendLabel(treatment.frequency),
      stopReason: treatment.stopReason && extendLabel(treatment.stopReason),
      notes: extendParagraph(treatment.notes),
    })),
    documents: records.documents.map((document) => ({ ...document, title: extendLabel(document.title) })),
    results: records.results.map((result) => ({
      ...result,
      testName: extendLabel(result.testName),
      valueText: result.valueText && extendLabel(result.valueText),
      unit: result.unit === '%' ? 'µmol per mol of creatinine in 24-hour urine' : result.unit,
      referenceRange: extendLabel(result.referenceRange),
      comment: extendParagraph(result.comment),
    })),
  };
}
