import {type ReactElement, useEffect, useRef, useState} from 'react';
import {getYear, getYearMonth} from '../../domain/dates/localDate';
import {
  type ExportPeriod,
  getExportFilter,
} from '../../domain/export/exportPeriod';
import type {RootScreenProps} from '../../navigation/routes';
import {CsvExportScreen} from '../../screens/export/CsvExportScreen';
import {LockedExportScreen} from '../../screens/export/LockedExportScreen';
import {useGetEntryTotalsQuery} from '../../store/entriesApi';
import {useExportCsvMutation} from '../../store/exportApi';
import {useHasFeature, useToday} from '../../store/hooks';

export function CsvExportContainer({
  navigation,
}: RootScreenProps<'CsvExport'>): ReactElement {
  const today = useToday();
  const isUnlocked = useHasFeature('csvExport');
  const [period, setPeriod] = useState<ExportPeriod>({
    scope: 'all',
    year: getYear(today),
    month: getYearMonth(today),
  });
  const totals = useGetEntryTotalsQuery(getExportFilter(period), {
    skip: !isUnlocked,
  });
  const [exportCsv, exportResult] = useExportCsvMutation();
  const [exportedCount, setExportedCount] = useState(0);
  const request = useRef<{abort(): void}>(null);

  // Otherwise the share menu would open over another screen.
  useEffect(() => () => request.current?.abort(), []);

  function cancelExport(): void {
    request.current?.abort();
    exportResult.reset();
  }

  function startExport(): void {
    request.current?.abort();
    setExportedCount(0);
    request.current = exportCsv({period, onProgress: setExportedCount});
  }

  function changePeriod(nextPeriod: ExportPeriod): void {
    cancelExport();
    setPeriod(nextPeriod);
  }

  if (!isUnlocked) {
    return (
      <LockedExportScreen
        onUnlock={() =>
          navigation.navigate('Membership', {feature: 'csvExport'})
        }
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <CsvExportScreen
      period={period}
      today={today}
      totals={totals}
      isExporting={exportResult.isLoading}
      exportedCount={exportedCount}
      hasFailed={exportResult.isError}
      onChangePeriod={changePeriod}
      onExport={startExport}
      onCancel={cancelExport}
      onAddEntry={() => navigation.navigate('QuickEntry')}
      onBack={navigation.goBack}
    />
  );
}
