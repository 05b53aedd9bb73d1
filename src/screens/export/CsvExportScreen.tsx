import type {ReactElement} from 'react';
import {ExportFileCard} from '../../components/export/ExportFileCard';
import {
  ExportFooter,
  type ExportFooterProps,
} from '../../components/export/ExportFooter';
import {ExportPeriodPicker} from '../../components/export/ExportPeriodPicker';
import {ListGroup} from '../../components/ui/ListGroup';
import {ListRow} from '../../components/ui/ListRow';
import {type Loadable, LoadableView} from '../../components/ui/LoadableView';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {StateMessage} from '../../components/ui/StateMessage';
import type {LocalDate} from '../../domain/dates/localDate';
import {
  type ExportPeriod,
  type ExportScope,
  getExportFileName,
} from '../../domain/export/exportPeriod';
import type {EntryTotals} from '../../domain/reports/ledgerAggregate';

const EMPTY_MESSAGES: Record<ExportScope, string> = {
  all: 'You haven’t added any expenses or extra income yet.',
  year: 'This year has no entries. Choose another one.',
  month: 'This month has no entries. Choose another one.',
};

interface CsvExportScreenProps extends Omit<ExportFooterProps, 'entryCount'> {
  period: ExportPeriod;
  today: LocalDate;
  totals: Loadable<EntryTotals>;
  onChangePeriod(period: ExportPeriod): void;
  onAddEntry(): void;
  onBack(): void;
}

export function CsvExportScreen({
  period,
  today,
  totals,
  onChangePeriod,
  onAddEntry,
  onBack,
  ...footerProps
}: CsvExportScreenProps): ReactElement {
  return (
    <Screen
      title="Export CSV"
      onBack={onBack}
      footer={
        <ExportFooter
          {...footerProps}
          entryCount={totals.isError ? 0 : (totals.data?.entryCount ?? 0)}
        />
      }>
      <ScrollBody>
        <ExportPeriodPicker
          period={period}
          today={today}
          onChange={onChangePeriod}
        />
        <LoadableView loadable={totals} skeleton="card">
          {data =>
            data.entryCount === 0 ? (
              <StateMessage
                icon="inbox"
                title="Nothing to export"
                message={EMPTY_MESSAGES[period.scope]}
                action={
                  period.scope === 'all'
                    ? {label: 'Add an entry', onPress: onAddEntry}
                    : undefined
                }
              />
            ) : (
              <ExportFileCard
                fileName={getExportFileName(period)}
                totals={data}
              />
            )
          }
        </LoadableView>
        <ListGroup title="What’s in the file">
          <ListRow
            icon="list"
            title="Entries only"
            description="Your expenses and extra income. Income sources and fixed costs aren’t included."
          />
          <ListRow
            icon="columns"
            title="One row each"
            description="Date, time, type, category, amount, currency and note, newest first."
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
