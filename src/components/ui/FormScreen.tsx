import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InvalidFieldContext, useInvalidFieldScroll } from '../../hooks/useInvalidFieldScroll';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { FieldError } from './fields/FieldError';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { FOCUSED_FIELD_MARGIN, ScreenScrollView } from './ScreenScrollView';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface FormScreenProps extends StackHeaderProps {
  children: ReactNode;
  onSave: () => void;
  isSaving?: boolean;
  /** An error about the whole form, shown above Save. */
  error?: string;
}

/** A pushed screen whose focused field and Save button stay above the keyboard. Save scrolls to the first error. */
export function FormScreen({
  children,
  onSave,
  isSaving,
  error,
  leading = 'close',
  ...headerProps
}: FormScreenProps): ReactElement {
  const { text } = useLocalization();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, scrollToField, restartScroll } = useInvalidFieldScroll();

  function handleSave(): void {
    restartScroll();
    onSave();
  }

  return (
    <ScreenFrame>
      <StackHeader {...headerProps} leading={leading} />
      <ScreenScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldContext value={scrollToField}>{children}</InvalidFieldContext>
        </View>
      </ScreenScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FieldError message={error} isPinned />
          <Button label={text.common.save} isBusy={isSaving} onPress={handleSave} />
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg },
});
