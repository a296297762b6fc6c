import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '@/hooks/useSync';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';

/** The part of a react-query result that says whether there is anything to show. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: { message: string } | null | undefined;
  refetch: () => unknown;
}

/** What stands in for data that has not arrived: offline, failed or loading. */
export function NotLoaded({ error, refetch }: Omit<Loadable<unknown>, 'data'>): ReactElement {
  if (!useOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        title="This screen needs a connection"
        message="It loads when you are back online."
      />
    );
  }
  if (!error) return <Loading />;
  return (
    <EmptyState icon={CircleAlert} tone="failed" title="Could not load this" message={error.message}>
      <Button variant="link" label="Try again" onPress={refetch} />
    </EmptyState>
  );
}

export function Loaded<Data>({
  from,
  children,
}: {
  from: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return from.data === undefined ? (
    <NotLoaded error={from.error} refetch={from.refetch} />
  ) : (
    children(from.data)
  );
}
