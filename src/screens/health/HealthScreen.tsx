import type { ReactElement } from 'react';
import { HistorySection } from '../../components/medicines/HistorySection';
import { MedicinesSection } from '../../components/medicines/MedicinesSection';
import { ProfileSection } from '../../components/profile/ProfileSection';
import { ResultsSection } from '../../components/results/ResultsSection';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { useLocalization } from '../../hooks/useLocalization';
import type { HealthSection, TabRouteProps } from '../../navigation/routes';

const SECTIONS: readonly HealthSection[] = ['profile', 'medicines', 'history', 'results'];

/** Each section draws its own scrolling body and add button. */
export function HealthScreen({ route, navigation }: TabRouteProps<'Health'>): ReactElement {
  const { common, medicines } = useLocalization().text;
  const section = route.params?.section ?? 'medicines';
  return (
    <TabScreen
      title={common.tabs.Health}
      isScrollable={false}
      subHeader={
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: medicines.sections[value] }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
          accessibilityLabel={common.tabs.Health}
        />
      }
    >
      {section === 'profile' && <ProfileSection />}
      {section === 'medicines' && <MedicinesSection />}
      {section === 'history' && <HistorySection />}
      {section === 'results' && <ResultsSection />}
    </TabScreen>
  );
}
