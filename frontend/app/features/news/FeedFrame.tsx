import type { NewsKind } from '@citylife/contract/news';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { IconButton } from '../../components/Button';
import { Chips } from '../../components/Chips';
import type { EmptyStateProps } from '../../components/States';
import { requireAccount } from '../../hooks/requireAccount';
import { common } from '../../i18n/common';
import { Screen } from '../../layout/Screen';
import { goTo } from '../../services/navigation';
import { NotificationBell } from '../notifications';
import { NeighbourhoodChip, useTown } from '../town';
import { newsText as t } from './texts';

export const startWriting = async () => (await requireAccount()) && goTo('Compose');

export const emptyFeed = (): EmptyStateProps => ({
  icon: faNewspaper,
  title: t('beFirst'),
  hint: t('beFirstHint'),
  action: { label: t('write'), onPress: () => void startWriting() },
});

/** The header that Home and the News tab share. */
export function FeedFrame({ children }: { children: ReactNode }) {
  const chip = (
    <View style={styles.chip}>
      <NeighbourhoodChip />
    </View>
  );
  const actions = (
    <>
      <IconButton icon={faMagnifyingGlass} label={t('search')} onPress={() => goTo('NewsSearch')} />
      <NotificationBell />
    </>
  );
  return (
    <Screen branded title={useTown()?.name ?? ' '} left={chip} actions={actions}>
      {children}
    </Screen>
  );
}

export function KindBar({
  kind,
  onChange,
}: {
  kind: NewsKind | undefined;
  onChange(kind: NewsKind | undefined): void;
}) {
  const options = [
    { value: undefined, label: common('all') },
    { value: 'press', label: t('press') },
    { value: 'citizen', label: t('citizen') },
    { value: 'announcement', label: t('announcements') },
  ] as const;
  return (
    <Chips layout="bar" label={t('kind')} options={options} value={kind} onChange={onChange} />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1, paddingLeft: space.sm } });
