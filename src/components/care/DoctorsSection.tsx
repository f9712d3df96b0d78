import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useDoctors } from '../../hooks/care/useDoctors';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { DoctorRow } from './DoctorRow';

interface DoctorsSectionProps {
  selectedId: string | undefined;
  onSelect: (doctorId: string) => void;
}

export function DoctorsSection({ selectedId, onSelect }: DoctorsSectionProps): ReactElement {
  const { care } = useLocalization().text;
  const navigation = useAppNavigation();
  const doctorsQuery = useDoctors();
  const addAction = { label: care.doctors.add, onPress: () => navigation.navigate('DoctorEditor') };

  return (
    <ScreenBody addButton={doctorsQuery.data?.length ? addAction : undefined}>
      <QueryBoundary query={doctorsQuery}>
        {(doctors) =>
          doctors.length > 0 ? (
            <RowGroup>
              {doctors.map((doctor) => (
                <DoctorRow
                  key={doctor.id}
                  doctor={doctor}
                  leading={<IconTile icon={Stethoscope} color="appointment" />}
                  isSelected={doctor.id === selectedId}
                  onPress={() => onSelect(doctor.id)}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon={Stethoscope}
              title={care.doctors.emptyTitle}
              message={care.doctors.emptyMessage}
              action={{ ...addAction, icon: Plus }}
            />
          )
        }
      </QueryBoundary>
    </ScreenBody>
  );
}
