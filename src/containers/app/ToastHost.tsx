import {type ReactElement, type ReactNode, useState} from 'react';
import {useIsAppCovered} from '../../contexts/AppLockContext';
import {BottomBarContext} from '../../contexts/BottomBarContext';
import {ToastContainer} from './ToastContainer';

/** Shows the toast over children, above the focused screen's bottom bar. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const isAppCovered = useIsAppCovered();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  return (
    <BottomBarContext value={setBottomBarHeight}>
      {children}
      {/* VoiceOver would announce a toast under the lock screen. */}
      {!isAppCovered && <ToastContainer bottomBarHeight={bottomBarHeight} />}
    </BottomBarContext>
  );
}
