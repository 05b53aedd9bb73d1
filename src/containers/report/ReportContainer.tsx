import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function ReportContainer(): ReactElement {
  return <Screen title="Report">{null}</Screen>;
}
