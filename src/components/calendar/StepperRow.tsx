import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';

interface StepperRowProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

export function StepperRow({ previousLabel, nextLabel, onStep, children }: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} variant="plain" label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon={ChevronRight} variant="plain" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
