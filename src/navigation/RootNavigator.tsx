import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {type ReactElement, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {EntryDetailContainer} from '../containers/entries/EntryDetailContainer';
import {QuickEntryContainer} from '../containers/entries/QuickEntryContainer';
import {OnboardingCurrencyContainer} from '../containers/onboarding/OnboardingCurrencyContainer';
import {OnboardingIncomeContainer} from '../containers/onboarding/OnboardingIncomeContainer';
import {FixedCostFormContainer} from '../containers/recurring/FixedCostFormContainer';
import {FixedCostsContainer} from '../containers/recurring/FixedCostsContainer';
import {IncomeFormContainer} from '../containers/recurring/IncomeFormContainer';
import {IncomeSourcesContainer} from '../containers/recurring/IncomeSourcesContainer';
import {useTheme} from '../contexts/ThemeContext';
import {useSetting} from '../store/hooks';
import type {RootStackParamList} from './routes';
import {createCardOptions, createSheetOptions} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useSetting('isOnboarded');
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={createCardOptions(isMotionReduced)}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="IncomeSources"
              component={IncomeSourcesContainer}
            />
            <Stack.Screen name="IncomeForm" component={IncomeFormContainer} />
            <Stack.Screen name="FixedCosts" component={FixedCostsContainer} />
            <Stack.Screen
              name="FixedCostForm"
              component={FixedCostFormContainer}
            />
            <Stack.Group screenOptions={createSheetOptions(colors, height)}>
              <Stack.Screen name="QuickEntry" component={QuickEntryContainer} />
              <Stack.Screen
                name="EntryDetail"
                component={EntryDetailContainer}
              />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="OnboardingCurrency"
              component={OnboardingCurrencyContainer}
            />
            <Stack.Screen
              name="OnboardingIncome"
              component={OnboardingIncomeContainer}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
