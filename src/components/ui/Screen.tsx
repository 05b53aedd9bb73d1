import type {ReactElement} from 'react';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScreenLayout, type ScreenLayoutProps} from './ScreenLayout';

type ScreenProps = ScreenHeaderProps & Omit<ScreenLayoutProps, 'header'>;

/** A screen with the standard indigo header. */
export function Screen({
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    <ScreenLayout
      header={<ScreenHeader {...headerProps} />}
      footer={footer}
      onBack={headerProps.onBack}>
      {children}
    </ScreenLayout>
  );
}
