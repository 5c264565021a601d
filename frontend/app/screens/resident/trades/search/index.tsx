import {
  TRADE_SORTS,
  tradeRoutes,
  type Trade,
  type TradeSort,
  type Tradesperson,
} from '@citylife/contract/trades';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faUserGear } from '@fortawesome/free-solid-svg-icons/faUserGear';
import { useState } from 'react';
import { IconButton } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Chips } from '../../../../components/Chips';
import { PagedList } from '../../../../components/PagedList';
import { Column, Row } from '../../../../components/Stack';
import { NeighbourhoodChip, useNeighbourhoodFilter } from '../../../../features/town';
import { tradeText as t, TradespersonSummary } from '../../../../features/trades';
import { requireAccount } from '../../../../hooks/requireAccount';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';
import { dial } from '../../../../services/links';
import { goTo } from '../../../../services/navigation';
import { TradePicker } from './components/TradePicker';

const openMyTrade = async () => (await requireAccount()) && goTo('MyTrade');

function renderCard(person: Tradesperson) {
  const open = () => goTo('Tradesperson', { id: person.id });
  const call = (
    <IconButton
      filled
      icon={faPhone}
      size={18}
      label={t('callName', { name: person.name })}
      onPress={() => dial(person.phone)}
    />
  );
  return (
    <Card hasControls onPress={open}>
      <TradespersonSummary person={person} onOpen={open} action={call} />
    </Card>
  );
}

export default function TradeSearchScreen() {
  const [trade, setTrade] = useState<Trade>();
  const [sort, setSort] = useState<TradeSort>('rating');
  const neighbourhoodId = useNeighbourhoodFilter();
  const list = useRouteList(tradeRoutes.search, { query: { trade, neighbourhoodId, sort } });
  const filters = (
    <Column gap="none">
      <Row wrap gap="xs">
        <TradePicker trade={trade} onChange={setTrade} />
        <NeighbourhoodChip />
      </Row>
      <Chips
        layout="spread"
        label={t('sort')}
        options={TRADE_SORTS.map((value) => ({ value, label: t(value) }))}
        value={sort}
        onChange={setSort}
      />
    </Column>
  );
  return (
    <Screen
      title={t('tradespeople')}
      actions={<IconButton icon={faUserGear} label={t('myTrade')} onPress={openMyTrade} />}
    >
      <PagedList
        list={list}
        header={filters}
        renderItem={renderCard}
        empty={{
          icon: faScrewdriverWrench,
          title: t('nobody'),
          hint: t('nobodyHint'),
          action: { label: t('myTrade'), onPress: openMyTrade },
        }}
      />
    </Screen>
  );
}
