import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {AppLockContext} from '../../contexts/AppLockContext';
import type {AppLockState} from '../../domain/appLock';
import {CoverableView} from '../ui/CoverableView';
import {LockPanel} from './LockPanel';

interface AppLockCoverProps {
  lockState: AppLockState;
  onUnlock(): void;
  children: ReactNode;
}

/** Hides children unless unlocked. They stay mounted, which keeps their drafts. */
export function AppLockCover({
  lockState,
  onUnlock,
  children,
}: AppLockCoverProps): ReactElement {
  const isCovered = lockState !== 'unlocked';
  return (
    <AppLockContext value={isCovered}>
      <CoverableView isCovered={isCovered}>{children}</CoverableView>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {/* Also covers a share sheet or photo picker that was left open. */}
          <FullWindowOverlay>
            <LockPanel
              onUnlock={lockState === 'rejected' ? onUnlock : undefined}
            />
          </FullWindowOverlay>
        </View>
      )}
    </AppLockContext>
  );
}
