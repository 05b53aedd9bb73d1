import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {FullWindowOverlay} from 'react-native-screens';
import type {AppLockState} from '../../domain/appLock';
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
    <>
      {/* If this view were flattened, hiding it would move every native child. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {/* Dialogs render into the nearest host, so they are hidden too. */}
        <Portal.Host>{children}</Portal.Host>
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
