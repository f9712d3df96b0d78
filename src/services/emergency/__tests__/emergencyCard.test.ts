import { buildDoctor, buildProfile, buildResult, buildTreatment } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { seedRecords, type SeedRecords } from '../../../../test/seedRecords';
import { createLocalization } from '../../../i18n/createLocalization';
import { formatEmergencyCard, type CardSectionId } from '../../../i18n/formatEmergencyCard';
import { getPageLayout } from '../../pdf/pageLayout';
import { loadEmergencyCard } from '../loadEmergencyCard';
import { choosePrintLayout } from '../printLayout';

const TODAY = '2027-01-10';

async function loadCardText(records: SeedRecords) {
  const services = await openTestServices();
  await seedRecords(services, records);
  return formatEmergencyCard(
    createLocalization('en', LOCALES['en-GB']),
    await loadEmergencyCard(services, TODAY),
  );
}

async function loadEntries(sectionId: CardSectionId, records: SeedRecords) {
  const { sections } = await loadCardText(records);
  return sections.find(({ id }) => id === sectionId)?.entries ?? [];
}

it('says "None recorded" for an empty allergy list', async () => {
  expect(await loadEntries('allergies', { profile: buildProfile() })).toEqual([{ title: 'None recorded' }]);
});

it('shows the details in place of "Other diagnosis"', async () => {
  const profile = buildProfile({ diagnosis: 'other', diagnosisDetails: 'Hereditary alpha-tryptasaemia' });

  expect((await loadCardText({ profile })).diagnosis).toBe('Hereditary alpha-tryptasaemia');
});

it('lists only the medicines that have started and not stopped', async () => {
  const treatments = [
    buildTreatment({ name: 'Started', startDate: TODAY }),
    buildTreatment({ name: 'Future', startDate: '2027-01-11' }),
    buildTreatment({ name: 'Stopped', endDate: TODAY }),
    buildTreatment({ name: 'Rescue', isRescue: true }),
  ];

  expect(await loadEntries('currentMedicines', { treatments })).toMatchObject([
    { title: 'Started 10\u00a0mg' },
  ]);
});

it.each([
  [TODAY, { isExpired: false, detail: 'Expires 10 Jan 2027' }],
  ['2027-01-09', { isExpired: true, detail: 'Expired: replace it (9 Jan 2027)' }],
])('words a rescue medicine that expires on %s', async (expiresOn, expectedEntry) => {
  const treatments = [buildTreatment({ isRescue: true, expiresOn })];

  expect(await loadEntries('rescueMedicines', { treatments })).toMatchObject([expectedEntry]);
});

it('shows the latest tryptase that is marked as baseline, under any name', async () => {
  const results = [
    buildResult({ value: 30, takenOn: '2026-06-01', sampleContext: 'baseline' }),
    buildResult({ value: 28.4, testName: 'Tryptase sérique', unit: 'ug/l', sampleContext: 'baseline' }),
    buildResult({ value: 86, takenOn: '2027-01-06', sampleContext: 'reaction' }),
    buildResult({ value: 40, takenOn: '2027-01-07', sampleContext: null }),
    buildResult({ testName: 'Histamine', takenOn: '2027-01-08', sampleContext: 'baseline' }),
  ];

  expect(await loadEntries('baselineTryptase', { results })).toMatchObject([
    { title: '28.4 µg/L', detail: '4 Jan 2027' },
  ]);
});

it('lists the doctors who have a phone, in international form', async () => {
  const doctors = [buildDoctor({ phone: '+442079460958' }), buildDoctor({ phone: null })];

  expect(await loadEntries('doctors', { doctors })).toMatchObject([{ detail: '+44 20 7946 0958' }]);
});

it('adds panels to the cut-out for a long allergy list', async () => {
  const allergies = Array.from({ length: 150 }, (_, index) => `Allergen ${index}`);

  const { wallet } = choosePrintLayout(
    await loadCardText({ profile: buildProfile({ allergies }) }),
    getPageLayout('GB'),
  );

  expect(wallet.rowCount).toBe(2);
});

it('leaves long notes to the full sheet instead of adding panels', async () => {
  const profile = buildProfile({ emergencyNotes: 'Follow my plan. '.repeat(200) });

  const { wallet } = choosePrintLayout(await loadCardText({ profile }), getPageLayout('GB'));

  expect(wallet).toMatchObject({ rowCount: 1, sections: [{ id: 'allergies' }] });
});
