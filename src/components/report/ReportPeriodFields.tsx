import type { ReactElement } from 'react';
import {
  findRangeError,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '../../domain/report/reportRange';
import { countDaysBetween, type DateRange } from '../../domain/time/localDate';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReportVisit } from '../../services/report/loadReportVisit';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/fields/DateField';
import { FieldError } from '../ui/fields/FieldError';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TileRow } from '../ui/TileRow';

const MIN_DATE_FIELD_WIDTH = 164;

interface ReportPeriodFieldsProps {
  range: DateRange;
  visit: ReportVisit | null;
  onChange: (range: DateRange) => void;
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function ReportPeriodFields({ range, visit, onChange }: ReportPeriodFieldsProps): ReactElement {
  const { text } = useLocalization();
  const today = useToday();
  const labels = text.report;
  const error = findRangeError(range);
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const selectedPreset = RANGE_PRESETS.find((preset) => isSameRange(getPresetRange(preset, today), range));

  return (
    <>
      <SectionHeader title={labels.period} caption={error ? undefined : text.common.dayCount(dayCount)} />
      {visit && visit.basis !== 'noEarlierVisit' && (
        <ChipGroup>
          <Chip
            label={labels.presets.visit}
            isSelected={isSameRange(visit.range, range)}
            onPress={() => onChange(visit.range)}
          />
        </ChipGroup>
      )}
      <SegmentedControl<RangePreset>
        role="radio"
        accessibilityLabel={labels.period}
        options={RANGE_PRESETS.map((preset) => ({ value: preset, label: labels.presets[preset] }))}
        value={selectedPreset ?? null}
        onChange={(preset) => onChange(getPresetRange(preset, today))}
      />
      <TileRow minTileWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField
          label={labels.from}
          value={range.startDate}
          maximumDate={today}
          onChange={(startDate) => onChange({ ...range, startDate })}
        />
        <DateField
          label={labels.to}
          value={range.endDate}
          maximumDate={today}
          onChange={(endDate) => onChange({ ...range, endDate })}
        />
      </TileRow>
      {error && <FieldError message={labels.rangeErrors[error]} />}
    </>
  );
}
