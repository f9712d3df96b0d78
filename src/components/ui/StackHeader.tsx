import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

export interface StackHeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays fixed under the title, such as a `SearchField`. */
  subHeader?: ReactNode;
  /** Lifts the width limit, to align with a full-width body. */
  isFullWidth?: boolean;
}

export function StackHeader({
  title,
  leading = 'back',
  onBack,
  actions,
  subHeader,
  isFullWidth = false,
}: StackHeaderProps): ReactElement {
  const { common } = useLocalization().text;
  // The context is absent on the start-up and lock screens, which have no navigator.
  const navigation = useContext(NavigationContext);
  const handleBack = onBack ?? (() => navigation?.goBack());
  return (
    <View style={[styles.header, !isFullWidth && CONTENT_COLUMN_STYLE]}>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {leading === 'back' && <IconButton icon={ChevronLeft} label={common.back} onPress={handleBack} />}
          {leading === 'close' && <IconButton icon={X} label={common.close} onPress={handleBack} />}
        </View>
        <AppText
          variant="heading"
          align="center"
          isHeading
          aria-level={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{actions}</View>
      </View>
      {subHeader}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titleRow: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  side: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
