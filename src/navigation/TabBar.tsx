import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { TAB_LIST_PROPS } from '../components/ui/tabListProps';
import { Touchable } from '../components/ui/Touchable';
import { useIsTablet } from '../hooks/useIsTablet';
import { useLocalization } from '../hooks/useLocalization';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/themes';
import { useStyles } from '../theme/useTheme';

const TAB_ICONS = {
  Journal: NotebookPen,
  Calendar: CalendarDays,
  Health: HeartPulse,
  Care: Stethoscope,
  More: Ellipsis,
};

/** A bottom bar on phones and a side rail on tablets. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tabs } = useLocalization().text.common;
  const isTablet = useIsTablet();
  const barStyle = isTablet
    ? [styles.rail, { paddingTop: insets.top + SPACING.md, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View {...TAB_LIST_PROPS} style={barStyle}>
      {state.routes.map((route, routeIndex) => {
        const tabName = route.name as keyof typeof TAB_ICONS;
        const isFocused = routeIndex === state.index;

        function handlePress(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabs[tabName]}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={tabs[tabName]}
            hasHaptic={!isFocused}
            onPress={handlePress}
            style={[styles.tab, isTablet ? styles.railTab : styles.barTab]}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              <Icon
                icon={TAB_ICONS[tabName]}
                color={isFocused ? 'onPrimary' : 'onSurfaceVariant'}
                size={22}
              />
            </View>
            <AppText
              variant="micro"
              weight={isFocused ? 'bold' : 'semiBold'}
              color={isFocused ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {tabs[tabName]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return StyleSheet.create({
    bar: { ...surface, flexDirection: 'row', borderTopWidth: borderWidth },
    rail: { ...surface, gap: SPACING.xs, borderRightWidth: borderWidth },
    tab: { alignItems: 'center', gap: 3, paddingTop: SPACING.sm, paddingBottom: 6 },
    barTab: { flex: 1, paddingHorizontal: 1 },
    railTab: { width: 88 },
    pill: {
      width: 54,
      height: 30,
      borderRadius: 15,
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
    },
    focusedPill: { backgroundColor: colors.primary },
  });
}
