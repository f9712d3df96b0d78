import { buildDoctor, buildDoseRecord, buildTreatment } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { doctorTable } from '../../repositories/doctorRepository';
import { doseRecordTable } from '../../repositories/doseRecordRepository';
import { treatmentTable } from '../../repositories/treatmentRepository';

it('reads back lists, objects, booleans and SQL-like text unchanged', async () => {
  const services = await openTestServices();
  const treatment = buildTreatment({
    name: "'); DROP TABLE treatments; --",
    isRescue: true,
    schedule: { type: 'weekly', weekdays: ['monday'] },
  });

  await seedRecords(services, { treatments: [treatment] });

  expect(await services.database.runRead((sql) => treatmentTable.findRecord(sql, treatment.id))).toEqual(
    treatment,
  );
});

it('keeps dependent records when their parent is updated', async () => {
  const services = await openTestServices();
  const treatment = buildTreatment();
  await seedRecords(services, {
    treatments: [treatment],
    doseRecords: [buildDoseRecord({ treatmentId: treatment.id })],
  });

  await seedRecords(services, { treatments: [{ ...treatment, dose: 20 }] });

  expect(await services.database.runRead((sql) => doseRecordTable.countRecords(sql))).toBe(1);
});

it('saves more records than one statement holds', async () => {
  const services = await openTestServices();

  await seedRecords(services, { doctors: Array.from({ length: 450 }, () => buildDoctor()) });

  expect(await services.database.runRead((sql) => doctorTable.countRecords(sql))).toBe(450);
});
