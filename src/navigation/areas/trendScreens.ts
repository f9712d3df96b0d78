import { PhotoComparisonScreen } from '../../screens/trends/PhotoComparisonScreen';
import { PhotoTimelineScreen } from '../../screens/trends/PhotoTimelineScreen';
import { TrendsScreen } from '../../screens/trends/TrendsScreen';
import type { ScreenMap } from '../routes';

export type TrendRoutes = {
  Trends: undefined;
  PhotoTimeline: undefined;
  /** Two photos of observations, in any order. */
  PhotoComparison: { attachmentIds: string[] };
};

export const trendScreens: ScreenMap<keyof TrendRoutes> = {
  Trends: TrendsScreen,
  PhotoTimeline: PhotoTimelineScreen,
  PhotoComparison: PhotoComparisonScreen,
};
