import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon, Text, Touchable } from '../components';
import { createStylesHook, RADII, SPACING } from '../theme';

const SPRING = { damping: 14, stiffness: 220, mass: 0.8 };

function Tab({ title, icon, markLabel, isFocused, onPress }) {
  const styles = useStyles();
  const color = isFocused ? 'accentText' : 'textMuted';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isFocused ? 1.12 : 1, SPRING) }],
  }));
  return (
    <Touchable
      role="tab"
      label={title}
      accessibilityHint={markLabel}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={24} color={color} />
        {markLabel ? <View style={styles.mark} /> : null}
      </Animated.View>
      <View style={[styles.indicator, isFocused && styles.indicatorFocused]} />
      <Text
        variant={isFocused ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={route.name}
          icon={descriptors[route.key].options.icon}
          markLabel={descriptors[route.key].options.markLabel}
          isFocused={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

/**
 * The `tabBar` of every tab navigator. Each screen names its icon in `options.icon`.
 * `options.markLabel` adds a dot, and is what a screen reader says for it.
 */
export function renderTabBar(props) {
  return <TabBar {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  mark: {
    position: 'absolute',
    top: -3,
    right: -7,
    width: 13,
    height: 13,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  indicator: { width: 18, height: 3, borderRadius: RADII.pill },
  indicatorFocused: { backgroundColor: colors.accent },
}));
