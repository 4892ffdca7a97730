import { useState, type ReactNode } from 'react';
import { Loaded, usableData, type Read } from '../ui';
import { Screen, type ScreenProps } from './Screen';

interface DetailScreenProps<Data> extends Omit<ScreenProps, 'children' | 'actions' | 'footer'> {
  query: Read<Data>;
  actions?: (data: Data) => ReactNode;
  footer?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** One record, usually as a `Summary`, its `Actions`, its `Facts` and then `Section`s. */
export function DetailScreen<Data>({
  query,
  actions,
  footer,
  children,
  ...screen
}: DetailScreenProps<Data>) {
  const data = usableData(query);
  const loaded = data !== undefined;
  return (
    <Screen
      {...screen}
      needsConnection={loaded && screen.needsConnection !== false}
      onRefresh={query.refetch}
      actions={loaded && actions?.(data)}
      footer={loaded && footer?.(data)}
    >
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

/** Stands in for a screen, such as an editor, until the data that it starts from has come. */
export function LoadedScreen<Data>({
  query,
  children,
  ...screen
}: Pick<DetailScreenProps<Data>, 'title' | 'access' | 'query' | 'children'>) {
  // What an earlier visit read may be out of date, and an editor would save it back.
  const [fresh, setFresh] = useState(!query.isFetching);
  if (!fresh && !query.isFetching) setFresh(true);
  const data = fresh ? usableData(query) : undefined;
  if (data !== undefined) return children(data);
  return (
    <DetailScreen {...screen} query={{ ...query, data }}>
      {children}
    </DetailScreen>
  );
}
