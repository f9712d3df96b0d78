import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays fixed under the title, such as a `SegmentedControl` or a `SearchField`. */
  subHeader?: ReactNode;
}

/** The root screen of a tab. */
export function TabScreen({
  title,
  subtitle,
  actions,
  subHeader,
  ...bodyProps
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <View style={[styles.header, !bodyProps.isFullWidth && CONTENT_COLUMN_STYLE]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="title" isHeading aria-level={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {subHeader}
      </View>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  titleRow: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
