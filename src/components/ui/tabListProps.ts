import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for the roles `tab` and `tablist`. VoiceOver says "tab" only inside a `tabbar`. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
