import type {ReactNode} from 'react';
import {Skeleton} from './Skeleton';
import {StateMessage} from './StateMessage';

/** The part of an RTK Query result that screens use. */
export interface Loadable<Data> {
  data?: Data;
  isError: boolean;
  refetch(): unknown;
}

interface LoadableViewProps<Data> {
  loadable: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading or error state of a database read, then its data. */
export function LoadableView<Data>({
  loadable,
  children,
}: LoadableViewProps<Data>): ReactNode {
  if (loadable.isError) {
    return (
      <StateMessage
        icon="alert-triangle"
        tone="negative"
        title="Couldn’t load this"
        message="Greenby couldn’t read your data just now. Nothing has been changed."
        action={{label: 'Retry', onPress: loadable.refetch}}
      />
    );
  }
  return loadable.data === undefined ? <Skeleton /> : children(loadable.data);
}
