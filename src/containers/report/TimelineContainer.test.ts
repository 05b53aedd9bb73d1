import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {openInsights} from '../../../test/openInsights';
import {pressButton, typeAmount} from '../../../test/userActions';

describe('Timeline', () => {
  it('groups entries of every date and type by day, newest first', async () => {
    await openInsights({
      entries: [
        buildEntry({localDate: '2024-03-04'}),
        buildEntry({localDate: '2027-01-20', categoryId: 'gifts'}),
        buildEntry({localDate: '2027-01-21'}),
        buildEntry({localDate: '2027-01-21', categoryId: 'coffee'}),
      ],
    });

    await pressButton('Timeline');

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Timeline', 'Today', 'Yesterday', 'Monday, 4 March 2024']);
  });

  it('shows an entry added from its empty state', async () => {
    await openInsights({incomeSources: [buildIncomeSource()]});
    await pressButton('Timeline');

    await pressButton('Add an entry');
    await pressButton('Coffee');
    await typeAmount('4');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: /^Coffee, −\$4\.00/}),
    ).toBeOnTheScreen();
  });
});
