import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tints } from '../../constants/theme';
import type { Loaded, Loading } from '../hooks/useRoute';
import { common } from '../i18n/common';
import { failureText } from '../i18n/refusals';
import { goHome } from '../services/navigation';
import { OFFLINE } from '../utils/failure';
import { Button } from './Button';
import { Icon, type IconDefinition } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  hint?: string;
  /** What fills it. */
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <Column style={styles.empty}>
      <View style={styles.picture}>
        <Icon icon={icon} size={38} colour="brand" />
      </View>
      <Text variant="title" centred>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" colour="secondary" centred>
          {hint}
        </Text>
      ) : null}
      {action && <Button compact {...action} />}
    </Column>
  );
}

export const Gone = () => (
  <EmptyState
    icon={faLinkSlash}
    title={common('gone')}
    hint={common('goneHint')}
    action={{ label: common('goHome'), onPress: goHome }}
  />
);

export function Skeleton({ rows = 3 }: { rows?: number }) {
  return (
    <Column role="progressbar" aria-label={common('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Column key={row} style={styles.skeleton}>
          {(['40%', '90%', '70%'] as const).map((width) => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

/** What stands in for something that has not loaded: a skeleton, or why it will not. */
export function NotLoaded({ failure, reload }: Loading) {
  if (!failure) return <Skeleton />;
  if (failure.status === 404) return <Gone />;
  const action = { label: common('retry'), onPress: reload };
  return failure.code === OFFLINE ? (
    <EmptyState
      icon={faWifi}
      title={common('offline')}
      hint={common('offlineHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={faCircleExclamation}
      title={common('loadFailed')}
      hint={failureText(failure)}
      action={action}
    />
  );
}

/** Draws what `useRoute` read, or its loading, failed or gone state. */
export function WhenLoaded<Data>({
  of,
  children,
}: {
  of: Loaded<Data>;
  children(data: Data): ReactNode;
}) {
  return of.data === undefined ? <NotLoaded {...of} /> : children(of.data);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  picture: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tints.brand.ground,
  },
  skeleton: { padding: space.lg, borderRadius: radius.card, backgroundColor: colours.card },
  bone: { height: 14, borderRadius: radius.round, backgroundColor: colours.border },
});
