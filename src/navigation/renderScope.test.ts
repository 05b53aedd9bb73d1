import {screen} from '@testing-library/react-native';
import type {ElementType} from 'react';
import {buildEntry, buildIncomeSource} from '../../dev/samples/builders';
import {advanceTime, renderApp, setAppState} from '../../test/renderApp';
import {
  addExpense,
  openTab,
  pressButton,
  typeAmount,
} from '../../test/userActions';
import {App} from '../App';
import {CalendarContainer} from '../containers/calendar/CalendarContainer';
import {QuickEntryContainer} from '../containers/entries/QuickEntryContainer';
import {HomeContainer} from '../containers/home/HomeContainer';
import {ReportContainer} from '../containers/report/ReportContainer';
import {SettingsContainer} from '../containers/settings/SettingsContainer';

const ledger = {incomeSources: [buildIncomeSource()], entries: [buildEntry()]};

async function renderAllTabs(selectedTabName: string) {
  await renderApp({ledger, now: '2027-01-21T09:59:50'});
  for (const name of ['Calendar', 'Report', 'Settings', selectedTabName]) {
    await openTab(name);
  }
}

function listElementsIn(component: ElementType) {
  return screen.UNSAFE_root.findByType(component).findAll(() => true);
}

/** Returns a function that counts the elements rendered since, each of which has a new props object. */
function recordRenders(elements: ReturnType<typeof listElementsIn>) {
  const initialProps = elements.map(element => element.props);
  return () =>
    elements.filter((element, index) => element.props !== initialProps[index])
      .length;
}

describe('a keypad press', () => {
  it('renders the entry sheet', async () => {
    await renderAllTabs('Home');
    await pressButton('Coffee');
    const countRenders = recordRenders([screen.getByLabelText(/^Amount/)]);

    await typeAmount('1');

    expect(countRenders()).toBe(1);
  });

  it('renders nothing outside the entry sheet', async () => {
    await renderAllTabs('Home');
    await pressButton('Coffee');
    const sheetElements = new Set(listElementsIn(QuickEntryContainer));
    const countRenders = recordRenders(
      listElementsIn(App).filter(element => !sheetElements.has(element)),
    );

    await typeAmount('12');

    expect(countRenders()).toBe(0);
  });
});

describe.each([
  ['Home', HomeContainer, 'Settings'],
  ['Calendar', CalendarContainer, 'Home'],
  ['Report', ReportContainer, 'Home'],
  ['Settings', SettingsContainer, 'Home'],
])('the hidden %s tab', (_name, container, selectedTabName) => {
  it.each([
    ['an entry is saved', () => addExpense('Coffee', '5')],
    ['a minute starts', () => advanceTime(10_000)],
    ['a system sheet opens', () => setAppState('inactive')],
  ])('does not render when %s', async (_title, triggerEvent) => {
    await renderAllTabs(selectedTabName);
    const countRenders = recordRenders(listElementsIn(container));

    await triggerEvent();

    expect(countRenders()).toBe(0);
  });
});
