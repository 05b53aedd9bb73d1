import type {Loadable} from '../../components/ui/LoadableView';

/** Returns primary's data with one error state, and one retry, for both reads. */
export function combineFailures<Data>(
  primary: Loadable<Data>,
  secondary: Loadable<unknown>,
): Loadable<Data> {
  return {
    data: primary.data,
    isError: primary.isError || secondary.isError,
    refetch() {
      primary.refetch();
      secondary.refetch();
    },
  };
}
