import { formatDistanceToNowStrict } from 'date-fns';
import { ActivityIndicator } from 'react-native';

import { useColours } from '@/theme';

import { Empty } from './Empty';
import { Notice } from './Notice';
import { Page } from '../layout/Page';

import type { Read } from '@/providers/reads';
import type { ReactNode } from 'react';

export function Spinner({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator aria-label={label} color={useColours().accent} style={{ margin: 32 }} />
  );
}

/** Stands in for a value that is not there: loading, or the reason with a retry. */
export function Waiting({ read: { problem, refresh } }: { read: Read<unknown> }) {
  if (!problem) return <Spinner />;
  const action = { label: 'Try again', onPress: refresh };
  return <Empty icon="alert-circle-outline" message={problem} action={action} />;
}

/** Marks a value that the server could not bring up to date. */
export function Age({ read: { asOf } }: { read: Read<unknown> }) {
  const age = asOf && formatDistanceToNowStrict(asOf, { addSuffix: true });
  return <Notice tone="waiting">{!!age && `Offline. This is as it was ${age}.`}</Notice>;
}

interface Props<Value> {
  read: Read<Value>;
  children: (value: Value) => ReactNode;
}

/** Part of a page, with its loading, error and offline states. */
export function Loaded<Value>({ read, children }: Props<Value>) {
  if (read.value === undefined) return <Waiting read={read} />;
  return (
    <>
      <Age read={read} />
      {children(read.value)}
    </>
  );
}

interface PageProps<Value> extends Props<Value> {
  /** Shown until the value is there, and afterwards unless `titleOf` is given. */
  title: string;
  titleOf?: (value: Value) => string;
  aside?: (value: Value) => ReactNode;
}

/** A whole page about one record. */
export function LoadedPage<Value>({ title, titleOf, aside, ...loaded }: PageProps<Value>) {
  const { value, refresh } = loaded.read;
  return (
    <Page
      title={value !== undefined && titleOf ? titleOf(value) : title}
      aside={value !== undefined && aside?.(value)}
      refresh={refresh}
    >
      <Loaded {...loaded} />
    </Page>
  );
}
