import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { FieldError } from './fields/FieldError';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { SCROLL_CONTENT_STYLE } from './ScreenScrollView';
import { StackHeader, type StackHeaderProps } from './StackHeader';

/** Keeps the error line under the focused field visible too. */
const FOCUSED_FIELD_MARGIN = 40;

interface FormScreenProps extends StackHeaderProps {
  children: ReactNode;
  onSave: () => void;
  /** Defaults to "Save". */
  saveLabel?: string;
  isSaving?: boolean;
  /** An error about the whole form, shown above Save. */
  error?: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A pushed screen whose focused field and Save button stay above the keyboard. */
export function FormScreen({
  children,
  onSave,
  saveLabel,
  isSaving,
  error,
  scrollRef,
  leading = 'close',
  ...headerProps
}: FormScreenProps): ReactElement {
  const { text } = useLocalization();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      <StackHeader {...headerProps} leading={leading} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FieldError message={error} />
          <Button label={saveLabel ?? text.common.save} isBusy={isSaving} onPress={onSave} />
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...SCROLL_CONTENT_STYLE, gap: SPACING.lg },
});
