import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {Dialog} from '../../components/ui/Dialog';

interface DiscardGuard {
  /** The container renders this beside its screen. */
  discardDialog: ReactNode;
  /** Closes the screen, after the question if there is unsaved input. */
  requestClose(): void;
  /** Closes the screen without the question, after a save or delete. */
  closeScreen(): void;
}

/** Asks before any way of leaving the screen would drop unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const isClosing = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    if (isClosing.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  // After a slow write, goBack would close whichever screen is on top by then.
  function requestClose(): void {
    const state = navigation.getState();
    if (state?.routes.some(({key}) => key === route.key)) {
      navigation.dispatch({...StackActions.pop(), target: state.key});
    }
  }

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    discardDialog: blockedAction && (
      <Dialog
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        action={{
          label: 'Discard',
          variant: 'destructive',
          onPress: () => discardInput(blockedAction),
        }}
        dismissLabel="Keep editing"
        onDismiss={() => setBlockedAction(null)}
      />
    ),
    requestClose,
    closeScreen() {
      isClosing.current = true;
      requestClose();
    },
  };
}
