import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CsvExportContainer(): ReactElement {
  return <Screen title="CsvExport">{null}</Screen>;
}
