import { buildDoctor } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import type { SqlExecutor } from '../../../platform/DatabaseDriver';
import { doctorTable } from '../../repositories/doctorRepository';

async function saveThenFail(sql: SqlExecutor) {
  await doctorTable.saveRecord(sql, buildDoctor());
  throw new Error('injected failure');
}

it('rolls back a transaction that throws', async () => {
  const { database } = await openTestServices();

  await expect(database.runTransaction(saveThenFail)).rejects.toThrow('injected failure');

  expect(await database.runRead((sql) => doctorTable.countRecords(sql))).toBe(0);
});

it('keeps a concurrent write out of a transaction that fails', async () => {
  const { database } = await openTestServices();
  const doctor = buildDoctor();

  await Promise.allSettled([
    database.runTransaction(saveThenFail),
    database.runTransaction((sql) => doctorTable.saveRecord(sql, doctor)),
  ]);

  expect(await database.runRead((sql) => doctorTable.selectRecords(sql))).toEqual([doctor]);
});
