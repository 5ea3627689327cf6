import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFirstTabBeneathLinks } from '../../hooks/shell/useFirstTabBeneathLinks';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { TAB_ICONS } from './routes';
import StorageNotice from './StorageNotice';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useFirstTabBeneathLinks(navigation);

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={{ backgroundColor: colors.background }}>
      <StorageNotice />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const label = t(`shell.tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <View
                style={[styles.indicator, isSelected && { backgroundColor: colors.accentTint }]}
              >
                <Icon
                  name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
                  color={color}
                />
              </View>
              <Text
                variant={isSelected ? 'badge' : 'caption'}
                color={color}
                allowFontScaling={false}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.chipGap, borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.tabBarHeight,
    paddingTop: 5,
    paddingBottom: 2,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  // Wider than its tab on a 320 pt screen, so that the longest label stays on one line.
  label: { width: 72, letterSpacing: -0.1, textAlign: 'center' },
});
