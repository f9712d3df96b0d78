import type { ReactElement } from 'react';
import { AppointmentDetail } from '../../components/care/AppointmentDetail';
import { AppointmentsSection } from '../../components/care/AppointmentsSection';
import { DoctorDetail } from '../../components/care/DoctorDetail';
import { DoctorsSection } from '../../components/care/DoctorsSection';
import { DocumentDetail } from '../../components/documents/DocumentDetail';
import { DocumentsSection } from '../../components/documents/DocumentsSection';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SplitView } from '../../components/ui/SplitView';
import { TabScreen } from '../../components/ui/TabScreen';
import { useAppointmentLists } from '../../hooks/care/useAppointments';
import { useDoctors } from '../../hooks/care/useDoctors';
import { usePaneSelection } from '../../hooks/care/usePaneSelection';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalization } from '../../hooks/useLocalization';
import type { CareSection, TabRouteProps } from '../../navigation/routes';

const SECTIONS: readonly CareSection[] = ['appointments', 'doctors', 'documents'];

export function CareScreen({ route, navigation }: TabRouteProps<'Care'>): ReactElement {
  const { common, care } = useLocalization().text;
  const isTablet = useIsTablet();
  const { data: appointmentLists } = useAppointmentLists(null);
  const { data: doctors } = useDoctors();
  const { data: storedDocuments } = useDocuments();
  const selections = {
    appointments: usePaneSelection((appointmentLists?.upcoming[0] ?? appointmentLists?.past[0])?.id),
    doctors: usePaneSelection(doctors?.[0]?.id),
    documents: usePaneSelection(storedDocuments?.[0]?.document.id),
  };
  const section = route.params?.section ?? 'appointments';
  const { selectedId, selectRecord, clearSelection } = selections[section];

  function openAppointment(appointmentId: string): void {
    navigation.navigate('AppointmentDetail', { appointmentId });
  }

  function openDoctor(doctorId: string): void {
    navigation.navigate('DoctorDetail', { doctorId });
  }

  function openDocument(documentId: string): void {
    navigation.navigate('DocumentViewer', { documentId });
  }

  function renderDetail(recordId: string): ReactElement {
    if (section === 'documents') {
      return <DocumentDetail key={recordId} documentId={recordId} onDeleted={clearSelection} />;
    }
    return section === 'doctors' ? (
      <DoctorDetail key={recordId} doctorId={recordId} onDeleted={clearSelection} />
    ) : (
      <AppointmentDetail key={recordId} appointmentId={recordId} onDeleted={clearSelection} />
    );
  }

  return (
    <SplitView
      list={
        <TabScreen
          title={common.tabs.Care}
          isScrollable={false}
          subHeader={
            <SegmentedControl
              accessibilityLabel={common.tabs.Care}
              options={SECTIONS.map((value) => ({ value, label: care.sections[value] }))}
              value={section}
              onChange={(value) => navigation.setParams({ section: value })}
            />
          }
        >
          {section === 'appointments' && (
            <AppointmentsSection
              selectedId={selectedId}
              onSelect={isTablet ? selectRecord : openAppointment}
            />
          )}
          {section === 'doctors' && (
            <DoctorsSection selectedId={selectedId} onSelect={isTablet ? selectRecord : openDoctor} />
          )}
          {section === 'documents' && (
            <DocumentsSection selectedId={selectedId} onSelect={isTablet ? selectRecord : openDocument} />
          )}
        </TabScreen>
      }
      detail={selectedId !== undefined && renderDetail(selectedId)}
    />
  );
}
