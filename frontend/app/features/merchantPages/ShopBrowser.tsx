import { merchantPageRoutes, type MerchantPageCard } from '@citylife/contract/merchantPages';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { Card } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { Fab } from '../../components/Fab';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { requireAccount } from '../../hooks/requireAccount';
import { useDebounced } from '../../hooks/useDebounced';
import { useRouteList } from '../../hooks/useRoute';
import { common } from '../../i18n/common';
import { goTo } from '../../services/navigation';
import { VerifiedTag } from './ShopProfile';
import { shopText as t } from './texts';

const renderCard = (page: MerchantPageCard) => (
  <Card onPress={() => goTo('Shop', { id: page.id })}>
    <Row top>
      <Cover photo={page.photos[0]} icon={faStore} />
      <Column fill gap="xs">
        <Text variant="strong">{page.name}</Text>
        {page.verified && <VerifiedTag />}
        <Text variant="small" colour="secondary" numberOfLines={2}>
          {page.about}
        </Text>
      </Column>
    </Row>
  </Card>
);

const openMine = async () => (await requireAccount()) && goTo('MyShop');

export function ShopBrowser() {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const keep = q ? 'never' : 'recent';
  const list = useRouteList(merchantPageRoutes.list, { query: { q } }, { keep });
  const empty = q
    ? { icon: faMagnifyingGlass, title: common('noMatch') }
    : {
        icon: faStore,
        title: t('none'),
        hint: t('invitation'),
        action: { label: t('create'), onPress: openMine },
      };
  return (
    <>
      <View style={styles.search}>
        <SearchBox label={t('search')} value={text} onChange={setText} />
      </View>
      <PagedList key={q} list={list} renderItem={renderCard} empty={empty} />
      <Fab icon={faStore} label={t('mine')} onPress={openMine} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
