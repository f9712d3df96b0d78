import {
  buildAppointment,
  buildDoctor,
  buildDoseRecord,
  buildObservation,
  buildProfile,
  buildResult,
  buildTreatment,
} from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { readReportText } from '../../../../test/report/readReportText';
import { seedRecords, type SeedRecords } from '../../../../test/seedRecords';
import { ALL_PARTS, type ReportPart } from '../../../domain/report/reportContent';
import { buildReport, EmptyReportError, type ReportRequest } from '../buildReport';

const REQUEST: ReportRequest = {
  range: { startDate: '2026-10-13', endDate: '2027-01-10' },
  parts: ALL_PARTS,
  language: 'en',
};

async function buildReportText(
  records: SeedRecords,
  overrides: Partial<ReportRequest> = {},
  locale = LOCALES['en-GB'],
): Promise<string> {
  const services = await openTestServices();
  services.localeSource.locale = locale;
  await seedRecords(services, records);
  await buildReport(services, { ...REQUEST, ...overrides });
  return readReportText(services);
}

describe('a part that is switched off', () => {
  const doctor = buildDoctor({ name: 'Dr Marker' });
  const visit = buildAppointment({
    doctorId: doctor.id,
    visitNotes: 'Visit marker',
    prepItems: [{ id: 'item', text: 'Question marker', done: false }],
  });
  const treatment = buildTreatment({ name: 'Adrenaline', isRescue: true, notes: 'Treatment marker' });
  const observation = buildObservation({
    severity: 9,
    mood: 1,
    notes: 'Entry marker',
    triggers: ['Wasp'],
    seriousEvents: ['fainting'],
  });
  const records: SeedRecords = {
    profile: buildProfile({ fullName: 'Alex Marker', allergies: ['Latex'] }),
    observations: [observation],
    treatments: [treatment],
    doseRecords: [buildDoseRecord({ treatmentId: treatment.id, observationId: observation.id })],
    results: [buildResult()],
    doctors: [doctor],
    appointments: [visit],
  };
  const textsByPart: [ReportPart, string[]][] = [
    ['profile', ['Alex Marker', 'Latex', 'Allergies']],
    ['observations', ['Flushing', 'Wasp', 'Fainting', 'days with an entry', 'Highest severity']],
    ['medicines', ['Adrenaline', 'rescue dose', 'Current medicines']],
    ['results', ['Tryptase', '12.5 µg/L']],
    ['appointments', ['Dr Marker', 'Question marker']],
    ['mood', ['Very low', 'Mood']],
    ['notes', ['Entry marker', 'Visit marker', 'Treatment marker']],
  ];

  it.each(textsByPart)('is printed while %s is on', async (_, expectedTexts) => {
    const text = await buildReportText(records, { appointmentId: visit.id });

    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });

  it.each(textsByPart)('appears nowhere while %s is off', async (part, hiddenTexts) => {
    const services = await openTestServices();
    await seedRecords(services, records);

    await buildReport(services, {
      ...REQUEST,
      appointmentId: visit.id,
      parts: { ...ALL_PARTS, [part]: false },
    });

    const html = services.pdfPrinter.requests[0]?.html.replaceAll('\\20 ', ' ') ?? '';
    expect(hiddenTexts.filter((hiddenText) => html.includes(hiddenText))).toEqual([]);
  });
});

describe('buildReport', () => {
  it('refuses a range that holds only the profile', async () => {
    await expect(buildReportText({ profile: buildProfile() })).rejects.toThrow(EmptyReportError);
  });

  it('refuses a report whose included sections are empty', async () => {
    const parts = { ...ALL_PARTS, results: false };

    await expect(buildReportText({ results: [buildResult()] }, { parts })).rejects.toThrow(EmptyReportError);
  });

  it('refuses a range of more than two years', async () => {
    const range = { startDate: '2025-01-10', endDate: '2027-01-10' };

    await expect(buildReportText({ results: [buildResult()] }, { range })).rejects.toThrow('2 years');
  });

  it('prints an empty allergy list as "None recorded"', async () => {
    expect(await buildReportText({ results: [buildResult()] })).toMatch(/Allergies \S*\s?None recorded/);
  });

  it('lists a current medicine that started years before the range', async () => {
    const text = await buildReportText({ treatments: [buildTreatment({ startDate: '2015-03-02' })] });

    expect(text).toContain('Current medicines On 10 Jan 2027 Cetirizine 10 mg Daily Since 2 Mar 2015');
  });

  it.each([
    ['stopped', { endDate: '2027-01-10' }],
    ['not yet started', { startDate: '2027-01-11' }],
  ])('does not list a %s medicine as current', async (_, dates) => {
    const text = await buildReportText({ treatments: [buildTreatment(dates)], results: [buildResult()] });

    expect(text).toContain('Current medicines On 10 Jan 2027 None recorded');
  });

  it('marks an expired rescue medicine', async () => {
    const treatments = [buildTreatment({ isRescue: true, expiresOn: '2026-12-31' })];

    expect(await buildReportText({ treatments })).toContain('expired 31 Dec 2026');
  });

  it('counts rescue doses by month and amount', async () => {
    const treatment = buildTreatment({ isRescue: true });
    const doseRecords = [10, 20, 10].map((amount) => buildDoseRecord({ treatmentId: treatment.id, amount }));

    const text = await buildReportText({ treatments: [treatment], doseRecords });

    expect(text).toMatch(/January 2027 2 × Cetirizine 10 mg .*January 2027 1 × Cetirizine 20 mg/);
  });

  it('sets the last value before the range beside the latest result', async () => {
    const results = [
      buildResult({ value: 40, takenOn: '2026-01-05' }),
      buildResult({ value: 30.7, takenOn: '2026-08-02' }),
      buildResult(),
    ];

    expect(await buildReportText({ results })).toContain('Before: 30.7 µg/L, 2 Aug 2026');
  });

  it('prints no test that has no result in the range', async () => {
    const results = [buildResult({ testName: 'Ferritin', takenOn: '2026-10-12' }), buildResult()];

    expect(await buildReportText({ results })).not.toContain('Ferritin');
  });

  it('prints an entry at the time at which it was lived', async () => {
    const observations = [buildObservation({ occurredAt: '2027-01-04T23:30:00-05:00' })];

    expect(await buildReportText({ observations })).toContain('4 Jan 2027, 23:30');
  });

  it('prints "Unknown doctor" for a deleted doctor', async () => {
    const appointments = [buildAppointment({ doctorId: 'deleted', startsAt: '2027-01-04T10:00:00+01:00' })];

    expect(await buildReportText({ appointments })).toContain('Unknown doctor');
  });

  it('uses the words of language with the decimal separator of the device', async () => {
    const text = await buildReportText({ results: [buildResult()] }, { language: 'en' }, LOCALES['de-DE']);

    expect(text).toContain('Latest results Tryptase 12,5 µg/L');
  });
});
