import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import {
  REPORT_SECTIONS,
  type IncludedParts,
  type ReportPart,
  type ReportSection,
} from '../../domain/report/reportContent';
import { useLocalization } from '../../hooks/useLocalization';
import type { Dictionary } from '../../i18n/locales/en';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

const ICONS: Record<ReportPart, LucideIcon> = {
  profile: UserRound,
  observations: BookOpen,
  photos: Camera,
  medicines: Pill,
  results: FlaskConical,
  appointments: CalendarDays,
  mood: Heart,
  notes: NotebookPen,
};

interface ReportPartSwitchesProps {
  parts: IncludedParts;
  /** Null while the counts are unknown. */
  counts: Record<ReportSection, number> | null;
  onChange: (parts: IncludedParts) => void;
}

function describeSection({ report, journal }: Dictionary, section: ReportSection, count: number): string {
  if (section === 'profile') return count > 0 ? report.profileSummary : report.profileEmpty;
  if (count === 0) return report.noneInRange;
  return section === 'photos' ? journal.photoCount(count) : report.counts[section](count);
}

export function ReportPartSwitches({ parts, counts, onChange }: ReportPartSwitchesProps): ReactElement {
  const { text } = useLocalization();
  const labels = text.report;

  function renderSwitch(part: ReportPart, title: string, subtitle: string | null): ReactElement {
    return (
      <SwitchRow
        key={part}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={ICONS[part]} />}
        isOn={parts[part]}
        onChange={(isOn) => onChange({ ...parts, [part]: isOn })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={labels.include} info={labels.includeInfo} />
      <RowGroup>
        {REPORT_SECTIONS.map((section) =>
          renderSwitch(
            section,
            labels.sections[section],
            counts && describeSection(text, section, counts[section]),
          ),
        )}
      </RowGroup>
      <SectionHeader title={labels.personalDetails} />
      <RowGroup>
        {renderSwitch('mood', text.common.mood, labels.moodSummary)}
        {renderSwitch('notes', text.common.notes, labels.notesSummary)}
      </RowGroup>
    </>
  );
}
