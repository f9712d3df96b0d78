import type { Result } from '../../src/domain/results/result';
import { SERIOUS_EVENT_DAY_OFFSET, type SampleContext } from './SampleContext';

type ResultFields = Pick<Result, 'testName' | 'takenOn'> & Partial<Result>;

const LAST_BLOOD_TEST_DAY_OFFSET = -6;
const BLOOD_TEST_INTERVAL_DAYS = 88;
const TRYPTASE = { testName: 'Tryptase', unit: 'µg/L', referenceRange: '< 11.4' };
const BASELINE_COMMENTS = ['Calm week, fasting', 'Routine check', 'Before the follow-up visit'];

function listBloodTestResults(context: SampleContext, testIndex: number): ResultFields[] {
  const { random } = context;
  const takenOn = context.getDate(LAST_BLOOD_TEST_DAY_OFFSET - testIndex * BLOOD_TEST_INTERVAL_DAYS);
  return [
    {
      ...TRYPTASE,
      takenOn,
      value: testIndex === 0 ? 28.4 : random.drawInteger(290, 360) / 10,
      sampleContext: 'baseline',
      comment: BASELINE_COMMENTS[testIndex % BASELINE_COMMENTS.length] ?? '',
    },
    {
      testName: 'Platelets',
      takenOn,
      value: random.drawInteger(220, 280),
      unit: '10^9/L',
      comment: 'Same sample',
    },
  ];
}

function listSingleResults(context: SampleContext, boneScanDocumentId: string | null): ResultFields[] {
  return [
    {
      ...TRYPTASE,
      takenOn: context.getDate(SERIOUS_EVENT_DAY_OFFSET),
      takenTime: '17:30',
      value: 86,
      sampleContext: 'reaction',
      comment: '90 minutes after the sting',
    },
    {
      testName: 'Spine T-score',
      takenOn: context.getDate(-114),
      value: -1.8,
      comment: 'Repeat in 2 years',
      documentId: boneScanDocumentId,
    },
    { testName: 'KIT D816V', takenOn: context.getDate(-161), value: 0.0234, unit: '%', comment: 'Blood' },
    { testName: 'Wasp venom IgE', takenOn: context.getDate(-20), valueText: 'positive' },
  ];
}

export function generateResults(context: SampleContext, boneScanDocumentId: string | null): Result[] {
  const bloodTestCount = Math.ceil(context.dayCount / BLOOD_TEST_INTERVAL_DAYS);
  const bloodTests = Array.from({ length: bloodTestCount }, (_, index) =>
    listBloodTestResults(context, index),
  );
  return [...bloodTests.flat(), ...listSingleResults(context, boneScanDocumentId)].map((fields) => ({
    id: context.random.drawId(),
    value: null,
    valueText: null,
    unit: '',
    takenTime: null,
    sampleContext: null,
    referenceRange: '',
    comment: '',
    documentId: null,
    ...fields,
  }));
}
