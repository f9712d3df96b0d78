import type { ResultSeries } from '../../domain/results/resultSeries';
import { ResultEditorScreen } from '../../screens/health/ResultEditorScreen';
import { ResultSeriesScreen } from '../../screens/health/ResultSeriesScreen';
import type { ScreenMap } from '../routes';

export type ResultRoutes = {
  /** `documentId` is the document that a new result is linked to. */
  ResultEditor: { resultId?: string; documentId?: string } | undefined;
  ResultSeries: ResultSeries;
};

export const resultScreens: ScreenMap<keyof ResultRoutes> = {
  ResultEditor: ResultEditorScreen,
  ResultSeries: ResultSeriesScreen,
};
