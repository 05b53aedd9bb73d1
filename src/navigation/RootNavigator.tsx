import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {type ReactElement, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {DayDetailContainer} from '../containers/calendar/DayDetailContainer';
import {SearchContainer} from '../containers/search/SearchContainer';
import {CategoryDetailContainer} from '../containers/report/CategoryDetailContainer';
import {TimelineContainer} from '../containers/report/TimelineContainer';
import {CategoriesContainer} from '../containers/categories/CategoriesContainer';
import {CategoryFormContainer} from '../containers/categories/CategoryFormContainer';
import {CurrencyContainer} from '../containers/settings/CurrencyContainer';
import {PrivacyContainer} from '../containers/settings/PrivacyContainer';
import {BackupContainer} from '../containers/backup/BackupContainer';
import {CsvExportContainer} from '../containers/export/CsvExportContainer';
import {MembershipContainer} from '../containers/membership/MembershipContainer';
import {ReceiptScanContainer} from '../containers/scan/ReceiptScanContainer';
import {OnboardingRestoreContainer} from '../containers/backup/OnboardingRestoreContainer';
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
import {BottomBarScope} from './BottomBarScope';
import type {RootStackParamList} from './routes';
import {createCardOptions, createSheetOptions} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

function renderCardLayout({children}: {children: ReactElement}): ReactElement {
  return <BottomBarScope>{children}</BottomBarScope>;
}

/** Has no BottomBarScope, because a sheet's toast shows on the screen below it. */
function renderSheetLayout({children}: {children: ReactElement}): ReactElement {
  return children;
}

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
      <Stack.Navigator
        screenLayout={renderCardLayout}
        screenOptions={createCardOptions(isMotionReduced)}>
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
            <Stack.Screen name="DayDetail" component={DayDetailContainer} />
            <Stack.Screen name="Search" component={SearchContainer} />
            <Stack.Screen
              name="CategoryDetail"
              component={CategoryDetailContainer}
            />
            <Stack.Screen name="Timeline" component={TimelineContainer} />
            <Stack.Screen name="Categories" component={CategoriesContainer} />
            <Stack.Screen
              name="CategoryForm"
              component={CategoryFormContainer}
            />
            <Stack.Screen name="Currency" component={CurrencyContainer} />
            <Stack.Screen name="Privacy" component={PrivacyContainer} />
            <Stack.Screen name="Backup" component={BackupContainer} />
            <Stack.Screen name="CsvExport" component={CsvExportContainer} />
            <Stack.Screen name="Membership" component={MembershipContainer} />
            <Stack.Screen name="ReceiptScan" component={ReceiptScanContainer} />
            <Stack.Group
              screenLayout={renderSheetLayout}
              screenOptions={createSheetOptions(height)}>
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
            <Stack.Screen
              name="OnboardingRestore"
              component={OnboardingRestoreContainer}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
