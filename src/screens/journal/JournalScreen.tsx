import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';

export function JournalScreen(): ReactElement {
  const { text } = useLocalization();
  return <Text role="heading">{text.common.tabs.Journal}</Text>;
}
