import type {ReactElement, ReactNode} from 'react';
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

/** The error or loading state of a database read. */
export function LoadableFallback({
  loadable,
}: {
  loadable: Loadable<unknown>;
}): ReactElement {
  if (!loadable.isError) {
    return <Skeleton />;
  }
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

export function LoadableView<Data>({
  loadable,
  children,
}: LoadableViewProps<Data>): ReactNode {
  if (loadable.isError || loadable.data === undefined) {
    return <LoadableFallback loadable={loadable} />;
  }
  return children(loadable.data);
}
