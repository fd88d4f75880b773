import { CountBadge } from '../components/CountBadge';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';
import { t, useLanguage } from '../i18n';
import { joinParts } from '../i18n/format';

const { Navigator, Screen } = createBottomTabNavigator();

function TabButton({ tab, isSelected, onPress }) {
  const label = t(`common.tabs.${tab.name}`);
  const tone = isSelected ? 'accent' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-label={joinParts(label, tab.badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Icon name={tab.icon} tone={tone} />
        {tab.badgeCount > 0 && <CountBadge count={tab.badgeCount} tone="accent" />}
      </View>
      <AppText
        variant="caption"
        tone={tone}
        isBold={isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBar({ tabs, state, navigation }) {
  const { right, bottom, left } = useSafeAreaInsets();
  const padding = { paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(tab.name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}

/** `tabs` are `{ name, icon, component, badgeCount }`. A change of language remounts their screens. */
export function Tabs({ tabs }) {
  const language = useLanguage();
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary key={language}>{children}</ErrorBoundary>}
      tabBar={(tabBarProps) => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.surface, ...SHADOWS.bar },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedCircle: { backgroundColor: TONES.accent.background },
});
