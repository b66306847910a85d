import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { guardScreen } from '../components/crash/CrashGuard';
import { useColors } from '../theme/index.js';
import { routes } from './routes/index.js';
import { TabBar, tabIcons } from './TabBar';

const Pages = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const tabNames = Object.keys(tabIcons);
const pageNames = (stage) =>
  Object.keys(routes).filter(
    (name) => !(name in tabIcons) && (routes[name].stage ?? 'app') === stage,
  );
const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, routes[name].path]));

function TabPages() {
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}>
      {tabNames.map((name) => (
        <Tabs.Screen key={name} name={name} component={routes[name].screen} />
      ))}
    </Tabs.Navigator>
  );
}

function addressesOf(stage) {
  const pages = pageNames(stage);
  const hasTabs = stage === 'app';
  return {
    prefixes: ['rentals://'],
    config: {
      // After a reload, Back leads to the stage's first screen.
      initialRouteName: hasTabs ? 'Tabs' : pages[0],
      screens: { ...(hasTabs && { Tabs: { screens: pathsOf(tabNames) } }), ...pathsOf(pages) },
    },
  };
}

/** The screens of one `stage`: `signedOut`, `onboarding` or `app`. */
export function Navigation({ stage }) {
  const colors = useColors();

  return (
    <NavigationContainer
      key={stage}
      linking={addressesOf(stage)}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}>
      <Pages.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        {stage === 'app' && <Pages.Screen name="Tabs" component={TabPages} />}
        {pageNames(stage).map((name) => (
          <Pages.Screen key={name} name={name} component={routes[name].screen} />
        ))}
      </Pages.Navigator>
    </NavigationContainer>
  );
}
