import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {type TabItem, TabBar} from '../components/navigation/TabBar';
import {CalendarContainer} from '../containers/calendar/CalendarContainer';
import {ReportContainer} from '../containers/report/ReportContainer';
import {SettingsContainer} from '../containers/settings/SettingsContainer';
import {HomeContainer} from '../containers/home/HomeContainer';
import {useAmountFormat} from '../contexts/FormatContext';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ITEMS: TabItem[] = [
  {name: 'Home', icon: 'home'},
  {name: 'Calendar', icon: 'calendar'},
  {name: 'Report', icon: 'bar-chart-2'},
  {name: 'Settings', icon: 'menu'},
];

function renderTabBar({state, navigation}: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      items={TAB_ITEMS}
      selectedIndex={state.index}
      onSelect={name => navigation.navigate(name)}
      onAdd={() => navigation.navigate('QuickEntry')}
    />
  );
}

export function TabNavigator(): ReactElement {
  const {minorDigits, storedMinorDigits} = useAmountFormat();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {/* A hidden tab keeps its last figures, which a new scale would misread. */}
      <Tab.Group navigationKey={`${minorDigits}/${storedMinorDigits}`}>
        <Tab.Screen name="Home" component={HomeContainer} />
        <Tab.Screen name="Calendar" component={CalendarContainer} />
        <Tab.Screen name="Report" component={ReportContainer} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsContainer} />
    </Tab.Navigator>
  );
}
