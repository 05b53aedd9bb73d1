import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../dev/samples/builders';
import {getBalanceText} from '../liveValues';
import {renderApp} from '../renderApp';
import {fillField, openTab, pressButton} from '../userActions';

/** Each source earns 24.00 a day, which is 10.00 by 10:00. */
function buildSources(sourceCount: number) {
  return Array.from({length: sourceCount}, (_, index) =>
    buildIncomeSource({name: `Job ${index + 1}`, amountMinor: 2400}),
  );
}

const getHeading = (name: string) => screen.getByRole('heading', {name});

describe('acceptance check 8: source limit', () => {
  it.each([
    ['free', 3, 'Membership'],
    ['tier1', 3, 'Membership'],
    ['free', 2, 'New income'],
    ['tier2', 3, 'New income'],
  ] as const)(
    'routes Add on %s with %d sources to %s',
    async (tier, sourceCount, expectedTitle) => {
      await renderApp({
        tier,
        ledger: {incomeSources: buildSources(sourceCount)},
      });
      await pressButton('Income sources');

      await pressButton('Add income');

      expect(getHeading(expectedTitle)).toBeOnTheScreen();
    },
  );

  it('explains the limit when a fourth source is resumed', async () => {
    const pausedSource = buildIncomeSource({
      name: 'Tutoring',
      endDate: '2027-01-10',
    });
    await renderApp({
      ledger: {incomeSources: [...buildSources(3), pausedSource]},
    });
    await pressButton('Income sources');

    await pressButton('Resume Tutoring');

    expect(
      screen.getByText(/You can have 3 active income sources/),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 9: upgrade', () => {
  it('sells the difference product to a tier 1 owner', async () => {
    const {repositories} = await renderApp({tier: 'tier1'});
    await pressButton('Membership');

    await pressButton('Upgrade for $8.00');

    expect(await repositories.entitlement.getEntitlement()).toMatchObject({
      tier: 'tier2',
      productIds: ['app.greenby.tier1', 'app.greenby.tier2.upgrade'],
    });
  });

  it('enables CSV export without a restart', async () => {
    await renderApp({tier: 'tier1', ledger: {entries: [buildEntry()]}});
    await openTab('Settings');
    await pressButton(/^Export CSV/);
    await pressButton('Unlock with Pro');

    await pressButton('Upgrade for $8.00');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Export and share'}),
    ).toBeEnabled();
  });
});

describe('acceptance check 10: restore', () => {
  it.each([
    ['tier1', /Plus is restored/],
    ['tier2', /Pro is restored/],
  ] as const)('returns %s after a reinstall', async (tier, expectedMessage) => {
    // Signed out, so that the check at launch cannot return the tier first.
    await renderApp({ledger: null, tier, faults: ['storeSignedOut']});
    await pressButton('Continue with USD');
    await pressButton('Skip');
    await pressButton('Membership');

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a refund of tier 2 with six sources', () => {
  beforeEach(() =>
    renderApp({
      tier: 'tier2',
      faults: ['purchaseRefunded'],
      ledger: {incomeSources: buildSources(6)},
    }),
  );

  it('leaves all six earning', () => {
    expect(getBalanceText()).toBe('+$60.00');
  });

  it('leaves the sixth editable', async () => {
    await pressButton('Income sources');
    await pressButton('Edit Job 6');
    await fillField('Name', 'Tutoring');

    await pressButton('Save');

    expect(screen.getByText('Tutoring')).toBeOnTheScreen();
  });

  it('blocks a seventh', async () => {
    await pressButton('Income sources');

    await pressButton('Add income');

    expect(getHeading('Membership')).toBeOnTheScreen();
  });
});
