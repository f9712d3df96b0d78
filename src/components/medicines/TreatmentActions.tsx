import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import type { Treatment } from '../../domain/treatments/treatment';
import { useLocalization } from '../../hooks/useLocalization';
import { ActionTile } from '../ui/ActionTile';
import { TileRow } from '../ui/TileRow';
import { ChangeDoseSheet } from './ChangeDoseSheet';
import { LogDoseSheet } from './LogDoseSheet';
import { StopTreatmentSheet } from './StopTreatmentSheet';

interface TreatmentActionsProps {
  /** A current treatment. */
  treatment: Treatment;
  today: LocalDate;
  onDoseChanged: (successor: Treatment) => void;
}

export function TreatmentActions({ treatment, today, onDoseChanged }: TreatmentActionsProps): ReactElement {
  const { doses, changeDose, stop } = useLocalization().text.medicines;
  const [openSheet, setOpenSheet] = useState<'log' | 'change' | 'stop' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <TileRow>
        {/* A scheduled dose is ticked in the day's list; logging it here would leave it due. */}
        {treatment.schedule.type === 'asNeeded' && (
          <ActionTile icon={Plus} label={doses.log} onPress={() => setOpenSheet('log')} />
        )}
        <ActionTile icon={ArrowUpDown} label={changeDose.action} onPress={() => setOpenSheet('change')} />
        <ActionTile icon={CircleStop} label={stop.action} onPress={() => setOpenSheet('stop')} />
      </TileRow>
      {openSheet === 'log' && <LogDoseSheet treatments={[treatment]} date={today} onClose={closeSheet} />}
      {openSheet === 'change' && (
        <ChangeDoseSheet treatment={treatment} onChanged={onDoseChanged} onClose={closeSheet} />
      )}
      {openSheet === 'stop' && <StopTreatmentSheet treatment={treatment} onClose={closeSheet} />}
    </>
  );
}
