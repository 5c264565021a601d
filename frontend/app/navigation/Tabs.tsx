import { faCircleUser } from '@fortawesome/free-solid-svg-icons/faCircleUser';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours, sizes } from '../../constants/theme';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import FeedScreen from '../screens/resident/news/feed';
import HomeScreen from '../screens/resident/home';
import { later } from './later';
import { guarded, loadingScreen } from './screenEntry';
import { t } from './texts';

export const TABS = [
  { name: 'Home', path: '', icon: faHouse, component: guarded(HomeScreen) },
  { name: 'News', path: 'news', icon: faNewspaper, component: guarded(FeedScreen) },
  {
    name: 'Food',
    path: 'food',
    icon: faUtensils,
    component: guarded(later('Food', loadingScreen)),
  },
  {
    name: 'Listings',
    path: 'listings',
    icon: faTag,
    component: guarded(later('Listings', loadingScreen)),
  },
  {
    name: 'Profile',
    path: 'profile',
    icon: faCircleUser,
    component: guarded(later('Profile', loadingScreen)),
  },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isNarrow = useWindowDimensions().width < sizes.narrowScreen;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const isActive = state.index === index;
        function open() {
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          if (!isActive) navigation.navigate(name);
        }
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} colour={isActive ? 'brand' : 'secondary'} />
            <Text
              variant="tab"
              colour={isActive ? 'brandStrong' : 'secondary'}
              numberOfLines={1}
              allowFontScaling={false}
              style={isNarrow && styles.narrow}
            >
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const Tab = createBottomTabNavigator();

export const Tabs = () => (
  <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    {TABS.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.page,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.header + 6,
  },
  narrow: { fontSize: 10 },
});
