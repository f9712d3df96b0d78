import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useLocalization } from '../../../hooks/useLocalization';
import { IconButton } from '../IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: Omit<InputBoxProps, 'icon' | 'trailing'>): ReactElement {
  const { text } = useLocalization();
  const { label, value, onChangeText } = props;
  return (
    <InputBox
      role="searchbox"
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      icon={Search}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            label={text.common.clearSearch}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
