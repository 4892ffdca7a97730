import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { sizes, space, type Tone } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { hasStatus, isUnreachable } from '@/services/api/errors';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flow';
import type { IconName } from './Icon';
import { RoundIcon } from './Pill';
import { Text } from './Text';
import type { Action } from './Touch';

export interface EmptyProps {
  title: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps | false;
}

export function Empty({ title, text, icon = 'tray', tone, action }: EmptyProps) {
  return (
    <Column gap="lg" style={styles.state}>
      <RoundIcon name={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="row" align="center">
          {title}
        </Text>
        {!!text && (
          <Text tone="muted" align="center">
            {text}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function Loading() {
  return (
    <Column style={styles.state}>
      <ActivityIndicator size={32} aria-label={useText(commonText)('loading')} />
    </Column>
  );
}

export function DeadEnd({ reason }: { reason: 'noAccess' | 'notFound' }) {
  const t = useText(commonText);
  return (
    <Empty
      icon={reason === 'noAccess' ? 'lock-outline' : 'map-marker-question-outline'}
      tone="neutral"
      title={t(reason)}
      text={t(`${reason}Help`)}
      action={{ label: t('goHome'), kind: 'secondary', onPress: () => router.replace('/') }}
    />
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: Action }) {
  const t = useText(commonText);
  if (hasStatus(error, 403)) return <DeadEnd reason="noAccess" />;
  if (hasStatus(error, 404)) return <DeadEnd reason="notFound" />;
  const retry = { label: t('retry'), kind: 'secondary', onPress: onRetry } as const;
  if (isUnreachable(error)) {
    return (
      <Empty
        icon="cloud-off-outline"
        tone="warning"
        title={t('connectionRequired')}
        text={t('connectionHelp')}
        action={retry}
      />
    );
  }
  return (
    <Empty
      icon="alert-circle-outline"
      tone="bad"
      title={t('loadFailed')}
      text={describeError(error)}
      action={retry}
    />
  );
}

export interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching?: boolean;
  refetch: () => Promise<unknown>;
}

/** What was last read stays on show when a later read fails, unless it was refused. */
export const usableData = <Data,>({ data, error }: Read<Data>) =>
  hasStatus(error, 403) || hasStatus(error, 404) ? undefined : data;

/** Its children once the query has data; until then, the loading or failed state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}) {
  const data = usableData(query);
  if (data !== undefined) return children(data);
  return query.error ? <Failed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: '100%', maxWidth: sizes.signIn },
});
