import type {ReactElement, ReactNode} from 'react';
import {Skeleton, type SkeletonVariant} from './Skeleton';
import {StateMessage} from './StateMessage';

/** The part of an RTK Query result that screens use. */
export interface Loadable<Data> {
  data?: Data;
  isError: boolean;
  refetch(): unknown;
}

interface LoadableFallbackProps {
  loadable: Loadable<unknown>;
  skeleton?: SkeletonVariant;
}

interface LoadableViewProps<Data> extends LoadableFallbackProps {
  loadable: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** The error or loading state of a database read. */
export function LoadableFallback({
  loadable,
  skeleton,
}: LoadableFallbackProps): ReactElement {
  if (!loadable.isError) {
    return <Skeleton variant={skeleton} />;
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
  skeleton,
  children,
}: LoadableViewProps<Data>): ReactNode {
  if (loadable.isError || loadable.data === undefined) {
    return <LoadableFallback loadable={loadable} skeleton={skeleton} />;
  }
  return children(loadable.data);
}
