import { documentTable, listStoredDocuments } from '../../data/repositories/documentRepository';
import {
  listFirstResults,
  listRecordedTests,
  listResultsOfTest,
  resultTable,
} from '../../data/repositories/resultRepository';
import type { MedicalDocument } from '../../domain/documents/document';
import { resultSchema, type Result } from '../../domain/results/result';
import {
  getSeriesKey,
  listChartSeries,
  type RecordedTest,
  type ResultOrder,
  type ResultSeries,
} from '../../domain/results/resultSeries';
import type { Services } from '../Services';

export interface ResultList {
  results: Result[];
  hasMore: boolean;
  chartSeries: ResultSeries[];
}

export interface ResultEditorData {
  storedResult: Result | null;
  /** Most recently taken first. */
  recordedTests: RecordedTest[];
  /** Newest first. */
  documents: MedicalDocument[];
}

export function loadResultList(
  { database }: Services,
  order: ResultOrder,
  limit: number,
): Promise<ResultList> {
  return database.runRead(async (sql) => {
    const results = await listFirstResults(sql, order, limit + 1);
    const chartSeries = listChartSeries(await listRecordedTests(sql));
    return { results: results.slice(0, limit), hasMore: results.length > limit, chartSeries };
  });
}

/** Returns newest first, text values included. */
export async function listSeriesResults({ database }: Services, series: ResultSeries): Promise<Result[]> {
  const results = await database.runRead((sql) => listResultsOfTest(sql, series.testName));
  const seriesKey = getSeriesKey(series);
  return results.filter((result) => getSeriesKey(result) === seriesKey);
}

export function loadResultEditorData({ database }: Services, resultId?: string): Promise<ResultEditorData> {
  return database.runRead(async (sql) => {
    const storedDocuments = await listStoredDocuments(sql);
    return {
      storedResult: resultId === undefined ? null : await resultTable.findRecord(sql, resultId),
      recordedTests: await listRecordedTests(sql),
      documents: storedDocuments.map(({ document }) => document),
    };
  });
}

/** Drops the link to a document that was deleted while the editor was open. */
export function saveResult({ database }: Services, result: Result): Promise<void> {
  return database.runTransaction(async (sql) => {
    const document =
      result.documentId === null ? null : await documentTable.findRecord(sql, result.documentId);
    await resultTable.saveRecord(
      sql,
      resultSchema.validateSync({ ...result, documentId: document?.id ?? null }),
    );
  });
}

export function deleteResult({ database }: Services, resultId: string): Promise<void> {
  return database.runTransaction((sql) => resultTable.deleteRecord(sql, resultId));
}
