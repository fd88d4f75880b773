import { createStackNavigator } from '@react-navigation/stack';

import { ErrorBoundary } from '../components/ErrorBoundary';

const { Navigator, Screen } = createStackNavigator();

// A detached or unbounded list has no height and renders every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: false };

function renderScreenLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** `routes` maps each route name to its screen. The first is the initial route. */
export function Stack({ routes }) {
  return (
    <Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {Object.entries(routes).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
