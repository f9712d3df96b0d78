import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';

/** A delivered notification can outlive its treatment. */
export function MissingTreatment(): ReactElement {
  const { common, medicines } = useLocalization().text;
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Pill}
      title={medicines.detail.missingTitle}
      action={{ label: common.close, onPress: () => navigation.goBack() }}
    />
  );
}
