import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { InvalidFieldContext } from '../../../hooks/useInvalidFieldScroll';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** A short note opposite the label, such as "Optional". */
  caption?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldLayoutProps extends FieldProps {
  children: ReactNode;
  /** Drawn after the hint or error, so that those stay next to the input. */
  footer?: ReactNode;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  isLabelHidden = false,
  caption,
  hint,
  error,
  children,
  footer,
}: FieldLayoutProps): ReactElement {
  const fieldRef = useRef<ViewInstance>(null);
  const scrollToField = useContext(InvalidFieldContext);
  const hasError = Boolean(error);

  useEffect(() => {
    if (hasError && fieldRef.current) scrollToField?.(fieldRef.current);
  }, [hasError, scrollToField]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="section" style={styles.label}>
            {label}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  hint: { paddingHorizontal: SPACING.xs },
});
