import type { LucideIcon } from 'lucide-react-native';

/** The description of a button that a container draws. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}
