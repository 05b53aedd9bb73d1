import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {StartupContainer} from './containers/app/StartupContainer';
import {ServicesContext} from './contexts/ServicesContext';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/services';

export function App({services}: {services: Services}): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          {/* Every screen starts with an indigo header. */}
          <StatusBar barStyle="light-content" />
          <StartupContainer>
            <RootNavigator />
          </StartupContainer>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
