import type {ReactElement} from 'react';
import {SpreadsheetIllustration} from '../../components/export/SpreadsheetIllustration';
import {LockedFeature} from '../../components/membership/LockedFeature';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';

const BENEFITS = [
  'All your entries, one year or one month',
  'For Numbers, Excel or Google Sheets',
  'Save to Files, AirDrop or email it',
];

interface LockedExportScreenProps {
  onUnlock(): void;
  onBack(): void;
}

export function LockedExportScreen({
  onUnlock,
  onBack,
}: LockedExportScreenProps): ReactElement {
  return (
    <Screen title="Export CSV" onBack={onBack}>
      <ScrollBody>
        <LockedFeature
          feature="csvExport"
          icon="file-text"
          title="Take it to a spreadsheet"
          message="Get your expenses and extra income as one file, for your taxes or your own charts."
          benefits={BENEFITS}
          onUnlock={onUnlock}>
          <SpreadsheetIllustration />
        </LockedFeature>
      </ScrollBody>
    </Screen>
  );
}
