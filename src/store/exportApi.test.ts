import Papa from 'papaparse';
import {buildEntry} from '../../dev/samples/builders';
import {runToCompletion} from '../../test/backupHelpers';
import {createTestDevice} from '../../test/testDevice';
import {exportApi} from './exportApi';
import {openStore} from './openStore';
import {settingsApi} from './settingsApi';

describe('exportCsv', () => {
  it('keeps the face value when the currency changes between two pages', async () => {
    const entries = Array.from({length: 600}, () =>
      buildEntry({amountMinor: 1000}),
    );
    const {services} = await createTestDevice({ledger: {entries}});
    const {dispatch} = await openStore(services);

    await runToCompletion(
      dispatch(
        exportApi.endpoints.exportCsv.initiate({
          period: {scope: 'all', year: 2027, month: '2027-01'},
          onProgress: () =>
            dispatch(settingsApi.endpoints.changeCurrency.initiate('KWD')),
        }),
      ),
    );

    const {data: rows} = Papa.parse<Record<string, string>>(
      services.fileSharing.sharedFiles[0].text,
      {
        header: true,
        skipEmptyLines: true,
      },
    );
    expect(new Set(rows.map(row => `${row.Amount} ${row.Currency}`))).toEqual(
      new Set(['10.00 USD', '10.000 KWD']),
    );
  });
});
