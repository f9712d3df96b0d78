import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string | null;
  subtitleColor?: ColorToken;
  /** Truncates the title and subtitle. Only for previews of text that is shown in full elsewhere. */
  numberOfLines?: number;
  /** A short text at the end of the row, such as a time. */
  value?: string;
  leading?: ReactNode;
  /** Decoration at the end of the row. A control belongs in `actions`. */
  trailing?: ReactNode;
  /** Controls beside the row, each reachable on its own. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  hasChevron?: boolean;
  /** Keeps an icon-sized `leading` or `trailing` beside large text. By default they take a line of their own. */
  hasCompactEnds?: boolean;
  hasHaptic?: boolean;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value as one sentence. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  numberOfLines,
  value,
  leading,
  trailing,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !actions,
  hasCompactEnds = false,
  hasHaptic,
  isSelected = false,
  isDisabled,
  accessibilityLabel = joinLabels(title, subtitle, value),
  ...ariaProps
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  // Beside large text, anything wider than a tick or a chevron would leave too little room for a word.
  const isStacked = hasLargeText && !hasCompactEnds && [leading, trailing].some(Boolean);
  const bodyStyle = [
    styles.body,
    !hasLargeText && styles.fill,
    isStacked && styles.stackedBody,
    Boolean(actions) && !hasLargeText && styles.bodyBeforeActions,
  ];
  const valueText = value ? (
    <AppText variant="label" color="onSurfaceVariant" isTabular style={!hasLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const texts = (
    <View style={[styles.texts, !isStacked && styles.fill]}>
      <AppText variant="row" color={titleColor} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={subtitleColor} numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
      {hasLargeText && valueText}
    </View>
  );
  const rowEnd = (
    <>
      {trailing ? (
        <View style={[styles.trailing, isStacked && styles.stackedTrailing]}>{trailing}</View>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
    </>
  );
  const content = isStacked ? (
    <>
      {leading ? (
        <View style={styles.stackedLine}>
          <View style={styles.stackedLeading}>{leading}</View>
          {rowEnd}
        </View>
      ) : null}
      {texts}
      {!leading && <View style={styles.stackedLine}>{rowEnd}</View>}
    </>
  ) : (
    <>
      {leading}
      {texts}
      {!hasLargeText && valueText}
      {rowEnd}
    </>
  );

  return (
    <View style={[!hasLargeText && styles.row, isSelected && styles.highlighted]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityState={{ selected: isSelected }}
          {...ariaProps}
          onPress={onPress}
          hasHaptic={hasHaptic}
          isDisabled={isDisabled}
          style={bodyStyle}
          pressedStyle={styles.highlighted}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={accessibilityLabel} style={bodyStyle}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {isSelected && <View style={styles.selectionMarker} />}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    highlighted: { backgroundColor: colors.surfaceVariant },
    fill: { flex: 1 },
    body: {
      minHeight: MIN_ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: 14,
      paddingVertical: 10,
    },
    bodyBeforeActions: { paddingRight: SPACING.xs },
    stackedBody: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
    stackedLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    stackedLeading: { flexGrow: 1, alignItems: 'flex-start' },
    stackedTrailing: { maxWidth: '100%', flexShrink: 1 },
    texts: { gap: 1 },
    value: { maxWidth: '45%', textAlign: 'right' },
    trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingRight: SPACING.xs,
    },
    selectionMarker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 4,
      backgroundColor: colors.primaryText,
    },
  });
}
