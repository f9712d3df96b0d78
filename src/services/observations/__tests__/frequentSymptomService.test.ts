import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import {
  addFrequentSymptom,
  loadFrequentSymptoms,
  moveFrequentSymptom,
  recordSymptomPick,
  resetFrequentSymptomOrder,
} from '../frequentSymptomService';

async function openWithLabels(labels: string[]): Promise<TestServices> {
  const services = await openTestServices();
  for (const label of labels) await addFrequentSymptom(services, label);
  return services;
}

async function listLabels(services: TestServices): Promise<string[]> {
  return (await loadFrequentSymptoms(services)).map(({ label }) => label);
}

async function moveFirstDown(services: TestServices): Promise<void> {
  const [{ id }] = await loadFrequentSymptoms(services);
  await moveFrequentSymptom(services, { id, offset: 1 });
}

describe('frequent symptoms', () => {
  it('stores a label once, whatever its case', async () => {
    const services = await openWithLabels([' Übelkeit ', 'übelkeit']);

    expect(await listLabels(services)).toEqual(['Übelkeit']);
  });

  it('refuses a label over 40 characters', async () => {
    await expect(openWithLabels(['a'.repeat(41)])).rejects.toThrow('at most 40');
  });

  it('puts the most picked first while there is no manual order', async () => {
    const services = await openWithLabels(['Hives', 'Cramps']);

    await recordSymptomPick(services, 'cramps');

    expect(await listLabels(services)).toEqual(['Cramps', 'Hives']);
  });

  it('keeps a manual order whatever is picked', async () => {
    const services = await openWithLabels(['Hives', 'Cramps']);
    await moveFirstDown(services);

    await recordSymptomPick(services, 'Hives');

    expect(await listLabels(services)).toEqual(['Cramps', 'Hives']);
  });

  it('adds to the end of a manual order', async () => {
    const services = await openWithLabels(['Hives', 'Cramps']);
    await moveFirstDown(services);

    await addFrequentSymptom(services, 'Fatigue');

    expect(await listLabels(services)).toEqual(['Cramps', 'Hives', 'Fatigue']);
  });

  it('orders by use again after a reset', async () => {
    const services = await openWithLabels(['Hives', 'Cramps']);
    await recordSymptomPick(services, 'Hives');
    await moveFirstDown(services);

    await resetFrequentSymptomOrder(services);

    expect(await listLabels(services)).toEqual(['Hives', 'Cramps']);
  });
});
