import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ImageIcon from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { listContentCounts, type ContentName } from '../../domain/backup/listContentCounts';
import { useLocalization } from '../../hooks/useLocalization';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

const ICONS: Record<ContentName, LucideIcon> = {
  observations: NotebookPen,
  photos: ImageIcon,
  documents: FileText,
  results: FlaskConical,
  treatments: Pill,
  doseRecords: CircleCheck,
  appointments: CalendarDays,
  doctors: Stethoscope,
  frequentSymptoms: Star,
  profile: UserRound,
};

export function RecordCountList({ title, counts }: { title: string; counts: RecordCounts }): ReactElement {
  const { text, formatNumber } = useLocalization();
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {listContentCounts(counts).map(({ name, count }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={ICONS[name]} />}
            title={text.backup.counts[name]}
            value={formatNumber(count)}
          />
        ))}
      </RowGroup>
    </>
  );
}
