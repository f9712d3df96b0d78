import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';

export function MoreScreen(): ReactElement {
  const { text } = useLocalization();
  return <Text role="heading">{text.common.tabs.More}</Text>;
}
