import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { Text } from '../../src/components/index.js';
import { routes } from '../../src/navigation/routes/index.js';
import { Providers } from '../../src/Providers';

const Pages = createNativeStackNavigator();

const Start = () => <Text>The screen before</Text>;

/** Draws one screen above another, with every route of the app within its reach. */
export function renderScreen(Component, params) {
  return renderAsync(
    <Providers>
      <NavigationContainer
        initialState={{ index: 1, routes: [{ name: 'Start' }, { name: 'Tested', params }] }}>
        <Pages.Navigator screenOptions={{ headerShown: false }}>
          <Pages.Screen name="Start" component={Start} />
          <Pages.Screen name="Tested" component={Component} />
          {Object.entries(routes).map(([name, route]) => (
            <Pages.Screen key={name} name={name} component={route.screen} />
          ))}
        </Pages.Navigator>
      </NavigationContainer>
    </Providers>,
  );
}

export const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

export const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
