import type { ReactElement } from 'react';
import { MIN_SEVERE_SEVERITY } from '../../domain/observations/severity';
import type { Summary } from '../../domain/summary/summary';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDateRange } from '../../i18n/formatDateRange';
import { FigureTile } from '../ui/FigureTile';
import { SectionHeader } from '../ui/SectionHeader';
import { TileRow } from '../ui/TileRow';

/** Two tiles a line on a phone, and four on a tablet. */
const MIN_TILE_WIDTH = 132;

/** The figures of the report's first page, under the same labels. */
export function OverviewTiles({ summary }: { summary: Summary }): ReactElement {
  const localization = useLocalization();
  const { common, trends, report } = localization.text;
  const { figures } = report.pdf;
  const { range, days, entryDayCount, severeDayCount } = summary;
  const rescueCount = summary.rescueDoses.length;
  const seriousCount = summary.seriousObservations.length;
  return (
    <>
      <SectionHeader
        title={trends.overview}
        caption={formatDateRange(localization, range)}
        info={trends.overviewInfo}
      />
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        <FigureTile value={common.countOfTotal(entryDayCount, days.length)} label={figures.entryDays} />
        <FigureTile
          value={String(severeDayCount)}
          label={figures.severeDays(severeDayCount, MIN_SEVERE_SEVERITY)}
        />
        <FigureTile value={String(seriousCount)} label={figures.seriousEvents(seriousCount)} />
        <FigureTile value={String(rescueCount)} label={figures.rescueDoses(rescueCount)} />
      </TileRow>
    </>
  );
}
