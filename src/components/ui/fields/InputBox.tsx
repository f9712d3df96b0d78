import type { LucideIcon } from 'lucide-react-native';
import { startTransition, useOptimistic, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { useDevice } from '../../../hooks/useDevice';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../../theme/metrics';
import { TEXT_STYLES } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../Icon';
import { INPUT_HEIGHT, INPUT_PADDING, InputFrame } from './InputFrame';

const WRAPPING_PROPS: TextInputProps = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
};

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'value' | 'onChangeText'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError?: boolean;
  /** Wraps one paragraph over as many lines as it needs. Unlike with `multiline`, Return ends the input. */
  shouldWrap?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

/** A text input in its frame, without a visible label. */
export function InputBox({
  label,
  value,
  onChangeText,
  hasError,
  shouldWrap = false,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { TextInput } = useDevice().scaledText;
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives one commit after the keystroke; the stale value would move the caret.
  const [displayedValue, setDisplayedValue] = useOptimistic(value);
  // Such a placeholder neither wraps nor scrolls, so at full scale its end would be lost.
  const hasSingleLinePlaceholder =
    displayedValue === '' && Boolean(inputProps.placeholder) && !inputProps.multiline && !shouldWrap;

  function handleChangeText(text: string): void {
    startTransition(() => setDisplayedValue(text));
    onChangeText(text);
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="onSurfaceVariant" />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={hasSingleLinePlaceholder ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        {...(shouldWrap && WRAPPING_PROPS)}
        {...inputProps}
        value={displayedValue}
        onChangeText={handleChangeText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.onSurface }]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: INPUT_PADDING, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: 12,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
});
