import { readFile } from 'node:fs/promises';
import { en } from '../src/i18n/locales/en';
import { exportBackup, restoreBackup } from './journey/backupSteps';
import { addAppointment, addDoctor, addPdfDocument, expectPdfViewerText } from './journey/careSteps';
import {
  dismissNotifications,
  downloadFile,
  findNotification,
  launchApp,
  listScheduledIdentifiers,
  resumeApp,
} from './journey/deviceSteps';
import { closeScreens, expectTexts, openSection } from './journey/formSteps';
import { addBaselineTryptase, addMedicine, addProfile } from './journey/healthSteps';
import { addFrequentSymptoms, logEntry, logFirstReaction } from './journey/journalSteps';
import { ENTRIES_BY_TIMESTAMP, INSTALL_TIME, MEDICINES, VISIT } from './journey/patientRecords';
import { collectPageProblems } from './support/collectPageProblems';
import { BASE_CONTEXT_OPTIONS } from './support/openPreview';
import { readPdfPages } from './support/readPdfPages';
import { expect, test } from './support/test';

const { care, common, emergency, journal, medicines, report, trends } = en;
const { tabs } = common;
/** Several times the duration on a loaded machine. A stuck step fails by its own timeout. */
const JOURNEY_TIMEOUT_MS = 15 * 60_000;
const FIRST_REACTION = /^Severity 6, Flushing, Hives, .*1 photo$/;
const DAY_WITH_ENTRY = /March, (Today, )?1 observation/;
const TRYPTASE_RESULT = /^Tryptase, .*28\.4\sµg\/L/;
const VISIT_NOTES = 'Bone scan in May';
const RESTORE_TIME = '2027-03-30T12:30:00+02:00';

test('takes a patient from an empty install through a month and a visit to a new phone', async ({
  browser,
  page,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const user = await launchApp(page, INSTALL_TIME);

  await test.step('log the first reaction with a photo', async () => {
    await logFirstReaction(user);
    await expect(page.getByRole('button', { name: FIRST_REACTION })).toBeVisible();
  });

  await test.step('save frequent symptoms and the profile', async () => {
    await addFrequentSymptoms(user, ['Flushing', 'Hives', 'Cramps']);
    await addProfile(user);
    await expectTexts(user, 'Robin Example', 'Wasp venom');
  });

  await test.step('add each kind of regimen', async () => {
    await user.openTab(medicines.sections.medicines);
    for (const medicine of MEDICINES) await addMedicine(user, medicine);
    await expectTexts(user, 'Every other day', 'Every 4 weeks', 'Every Sunday', 'Starts 8 Mar 2027');
    await expectTexts(user, 'Expires 20 Apr 2027', 'Expires 31 Jan 2028', '0 of 8 taken');
  });

  await test.step('take and skip doses in the list', async () => {
    await user.pressControl('checkbox', 'Cetirizine 10 mg, 08:00');
    await user.pressControl('checkbox', 'Omalizumab 300 mg, 08:00');
    await user.pressButton(medicines.doses.skipDose('Iron'));
    await expectTexts(user, '2 of 8 taken');
    await expect(page.getByRole('checkbox', { name: /^Iron.*Skipped/ })).toBeVisible();
  });

  await test.step('take a dose from its notification', async () => {
    await resumeApp(user, '2027-03-01T12:00:00+01:00');
    await findNotification(user, 'Time for Cromolyn 200mg').getByRole('button', { name: 'Taken' }).click();
    await expectTexts(user, '3 of 8 taken');
  });

  await test.step('add a result and a document', async () => {
    await addBaselineTryptase(user, '28,4');
    await expect(page.getByRole('button', { name: TRYPTASE_RESULT })).toBeVisible();
    await addPdfDocument(user, 'Blood_test_February.pdf');
    await expectTexts(user, 'Blood test February');
  });

  await test.step('add a doctor and an appointment with questions', async () => {
    await addDoctor(user, VISIT.doctorName);
    await addAppointment(user, VISIT);
    await expectTexts(user, 'in 29 days', ...VISIT.questions);
    await closeScreens(user);
  });

  await test.step('log a month of entries', async () => {
    await user.openTab(tabs.Journal);
    for (const [timestamp, entry] of Object.entries(ENTRIES_BY_TIMESTAMP)) {
      await resumeApp(user, timestamp);
      await dismissNotifications(user);
      await logEntry(user, entry);
    }
    await user.openTab(tabs.Calendar);
    await expect(page.getByRole('button', { name: DAY_WITH_ENTRY })).toHaveCount(9);
  });

  await test.step('get the reminder on the day before the visit', async () => {
    await resumeApp(user, '2027-03-29T10:30:00+02:00');
    await expect(findNotification(user, `Appointment with ${VISIT.doctorName}`)).toBeVisible();
    await dismissNotifications(user);
  });

  await test.step('read the trends', async () => {
    await user.openTab(tabs.Journal);
    await user.pressButton(trends.title);
    await expect(page.getByLabel('9 of 30, days with an entry')).toBeVisible();
    await expect(page.getByLabel('2, rescue doses recorded')).toBeVisible();
    await expect(page.getByLabel('Flushing, 6 days')).toBeVisible();
    await closeScreens(user);
  });

  await test.step('show the emergency card', async () => {
    await user.pressButton(emergency.title);
    await expectTexts(user, emergency.medicalAlert, 'Wasp venom', 'Codeine', '+44 20 7946 0123', '28.4 µg/L');
    await expect(page.getByRole('group', { name: /^Adrenaline pen/ })).toHaveCount(2);
    await expect(page.getByRole('group', { name: /^Prednisolone/ })).toHaveCount(0);
    await closeScreens(user);
  });

  await test.step('preview and share the report for the visit', async () => {
    await user.pressButton(care.appointments.nextVisit);
    await user.pressButton(care.appointments.makeReport);
    await user.pressButton(report.preview);
    await expectPdfViewerText(user, report.pdf.title);

    const pages = await readPdfPages(await readFile(await downloadFile(user, common.share)));

    const summaryTexts = ['Robin Example', 'Wasp venom', 'Since 1 Sep', '28.4 µg/L', ...VISIT.questions];
    for (const expectedText of summaryTexts) expect(pages[0]?.text).toContain(expectedText);
    expect(pages.map(({ text }) => text).join(' ')).toContain('Ten minutes after a hot shower');
    expect(pages.flatMap(({ imageWidths }) => imageWidths)).toHaveLength(1);
    await closeScreens(user, 3);
  });

  await test.step('tick a question during the visit, and mark the visit done', async () => {
    await resumeApp(user, '2027-03-30T10:45:00+02:00');
    await dismissNotifications(user);
    await user.pressButton(care.appointments.nextVisit);
    await user.pressControl('checkbox', 'Do I need a bone scan?');
    await expectTexts(user, '1 of 2 done');
    await user.pressButton(care.appointments.markDone);
    await user.fillField(care.appointments.visitNotes, VISIT_NOTES);
    await user.pressButton(care.appointments.markDone);
    await expect(page.getByRole('button', { name: care.appointments.reopen })).toBeVisible();
    await closeScreens(user);
  });

  const backupPath = await test.step('export a backup', () => exportBackup(user));
  const expectedIdentifiers = await listScheduledIdentifiers(user);
  await page.close();

  const newContext = await browser.newContext(BASE_CONTEXT_OPTIONS);
  const newPageProblems = await collectPageProblems(newContext);
  const newPage = await newContext.newPage();
  const newUser = await launchApp(newPage, RESTORE_TIME);

  await test.step('restore the backup on a new phone', () => restoreBackup(newUser, backupPath));

  await test.step('find the entries and the photo', async () => {
    const photoName = journal.photoPosition(1, 1);
    await newUser.openTab(tabs.Calendar);
    await expect(newPage.getByRole('button', { name: DAY_WITH_ENTRY })).toHaveCount(9);
    await newUser.pressButton(/^Monday 1 March/);
    await newUser.pressButton(FIRST_REACTION);
    await newUser.pressButton(photoName);
    await expect(newPage.locator(`img[alt="${photoName}"]`)).toHaveJSProperty('naturalWidth', 1024);
    await closeScreens(newUser, 2);
  });

  await test.step('find the profile, the medicines and the result', async () => {
    await openSection(newUser, tabs.Health, medicines.sections.profile);
    await expectTexts(newUser, 'Robin Example', 'Wasp venom');
    await newUser.openTab(medicines.sections.history);
    await expectTexts(newUser, ...MEDICINES.map(({ name }) => name));
    await newUser.openTab(medicines.sections.results);
    await expect(newPage.getByRole('button', { name: TRYPTASE_RESULT })).toBeVisible();
  });

  await test.step('find the visit and the document', async () => {
    await newUser.openTab(tabs.Care);
    await newUser.pressButton(VISIT.reason);
    await expectTexts(newUser, VISIT.doctorName, VISIT_NOTES, '1 of 2 done');
    await closeScreens(newUser);
    await newUser.openTab(care.sections.documents);
    await newUser.pressButton('Blood test February');
    await expectPdfViewerText(newUser, 'Sample University Hospital');
  });

  await test.step('get the same reminders', async () => {
    await expect.poll(() => listScheduledIdentifiers(newUser)).toEqual(expectedIdentifiers);
    await resumeApp(newUser, '2027-03-30T20:00:00+02:00');
    await expect(findNotification(newUser, 'Time for Cetirizine 10mg')).toBeVisible();
  });

  await newContext.close();
  // The `pageProblems` fixture makes the same check for the first phone.
  expect(newPageProblems, 'uncaught errors and requests outside the preview origin').toEqual([]);
});
