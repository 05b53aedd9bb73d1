import {type ComponentRef, type ReactElement, useRef} from 'react';
import {AccessibilityInfo, View, type ViewProps} from 'react-native';

/** Moves VoiceOver to its children when it appears over the focused control. */
export function AutoFocusView(
  props: Pick<ViewProps, 'style' | 'children'>,
): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null);

  function requestFocus(): void {
    if (view.current) {
      AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    }
  }

  // An effect can run before the native view is mounted, unlike onLayout.
  return (
    <View ref={view} collapsable={false} onLayout={requestFocus} {...props} />
  );
}
