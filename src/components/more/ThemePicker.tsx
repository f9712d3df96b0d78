import type { LucideIcon } from 'lucide-react-native';
import Contrast from 'lucide-react-native/icons/contrast';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { THEME_PREFERENCES, type ThemePreference } from '../../domain/settings/settings';
import { useChangeSettings } from '../../hooks/more/useChangeSettings';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSettings';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { getSelectedStyle } from '../ui/surfaceStyles';
import { Touchable } from '../ui/Touchable';

const THEME_ICONS: Record<ThemePreference, LucideIcon> = {
  system: SunMoon,
  light: Sun,
  dark: Moon,
  highContrast: Contrast,
};

/** The window width under which four labels no longer fit side by side. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ThemePicker(): ReactElement {
  const styles = useStyles(createStyles);
  const { more } = useLocalization().text;
  const selectedTheme = useSetting('theme');
  const changeSettings = useChangeSettings();
  const { width } = useWindowDimensions();
  const hasTwoRows = useHasLargeText() || width < MIN_SINGLE_ROW_WIDTH;

  return (
    <Card style={styles.card}>
      <AppText variant="section" isHeading>
        {more.theme}
      </AppText>
      <View role="radiogroup" aria-label={more.theme} style={styles.options}>
        {THEME_PREFERENCES.map((theme) => {
          const isSelected = theme === selectedTheme;
          const color = isSelected ? 'onPrimary' : 'onSurface';
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-label={more.themes[theme]}
              aria-checked={isSelected}
              hasHaptic
              onPress={() => changeSettings({ theme })}
              style={[styles.option, hasTwoRows && styles.halfWidth, isSelected && styles.selectedOption]}
            >
              <Icon icon={THEME_ICONS[theme]} color={color} />
              <AppText
                variant="caption"
                weight={isSelected ? 'extraBold' : 'semiBold'}
                color={color}
                align="center"
              >
                {more.themes[theme]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    card: { padding: 14 },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    option: {
      flexGrow: 1,
      flexBasis: 0,
      minHeight: 68,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingVertical: 6,
      borderRadius: RADIUS.control,
      borderWidth: theme.borderWidth,
      borderColor: theme.isHighContrast ? theme.colors.outline : theme.colors.surfaceVariant,
      backgroundColor: theme.colors.surfaceVariant,
    },
    halfWidth: { flexBasis: '45%' },
    selectedOption: getSelectedStyle(theme),
  });
}
