import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function BackupContainer(): ReactElement {
  return <Screen title="Backup">{null}</Screen>;
}
