import { createSamplePdf } from '../../dev/sample/createSamplePdf';
import type { LocalDate, LocalTime } from '../../src/domain/time/localDate';
import { en } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import { expect } from '../support/test';
import { openSection, pickDate, pickOption, pickTime, submitForm } from './formSteps';

const { care, common, documents } = en;
const PDF_VIEWER_TIMEOUT_MS = 60_000;

export interface Visit {
  doctorName: string;
  reason: string;
  date: LocalDate;
  time: LocalTime;
  questions: string[];
}

export async function expectPdfViewerText({ page }: PreviewUser, expectedText: string): Promise<void> {
  const viewer = page.locator('iframe').last().contentFrame();
  await expect(viewer.getByText(expectedText).first()).toBeAttached({ timeout: PDF_VIEWER_TIMEOUT_MS });
}

/** The app derives the document's title from `fileName`. */
export async function addPdfDocument(user: PreviewUser, fileName: string): Promise<void> {
  const file = { name: fileName, mimeType: 'application/pdf', buffer: Buffer.from(createSamplePdf()) };
  await openSection(user, common.tabs.Care, care.sections.documents);
  await user.pressButton(documents.add);
  await user.chooseFiles(documents.editor.sources.file, file);
  await expectPdfViewerText(user, 'Sample University Hospital');
  await submitForm(user);
}

export async function addDoctor(user: PreviewUser, name: string): Promise<void> {
  await openSection(user, common.tabs.Care, care.sections.doctors);
  await user.pressButton(care.doctors.add);
  await user.fillField(care.doctors.name, name);
  await user.pressButton('Haematology');
  await user.fillField(care.doctors.phone, '020 7946 0001');
  await submitForm(user);
}

/** Ends on the new appointment's screen. */
export async function addAppointment(user: PreviewUser, visit: Visit): Promise<void> {
  await openSection(user, common.tabs.Care, care.sections.appointments);
  await user.pressButton(care.appointments.add);
  await pickDate(user, common.date, visit.date);
  await pickTime(user, common.time, visit.time);
  await pickOption(user, care.doctors.title, visit.doctorName);
  await user.fillField(care.appointments.reason, visit.reason);
  for (const [index, question] of visit.questions.entries()) {
    await user.pressButton(care.preparation.add);
    await user.fillField(care.preparation.itemLabel(index + 1), question);
  }
  await submitForm(user);
}
