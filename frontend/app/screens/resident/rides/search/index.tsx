import { rideRoutes, type Direction } from '@citylife/contract/rides';
import { addDays, townDate } from '@citylife/contract/time';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useState } from 'react';
import { IconButton } from '../../../../components/Button';
import { Chips, type Option } from '../../../../components/Chips';
import { Fab } from '../../../../components/Fab';
import { ClockInput } from '../../../../components/form';
import { PagedList } from '../../../../components/PagedList';
import { Column } from '../../../../components/Stack';
import {
  RideCard,
  RideTag,
  rideText as t,
  startOffering,
  useDirectionOptions,
  useLiveRides,
} from '../../../../features/rides';
import { requireAccount } from '../../../../hooks/requireAccount';
import { useNow } from '../../../../hooks/useNow';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

type Day = 'all' | 'today' | 'tomorrow' | 'other';

const openMine = async () => (await requireAccount()) && goTo('MyRides');

export default function RideSearchScreen() {
  const today = townDate(useNow());
  const [direction, setDirection] = useState<Direction>('to_city');
  const [day, setDay] = useState<Day>('all');
  const [otherDate, setOtherDate] = useState(addDays(today, 2));
  const date = { all: undefined, today, tomorrow: addDays(today, 1), other: otherDate }[day];
  const list = useRouteList(rideRoutes.search, { query: { direction, date } });
  useLiveRides();

  const days: Option<Day>[] = [
    { value: 'all', label: common('all') },
    { value: 'today', label: common('today') },
    { value: 'tomorrow', label: common('tomorrow') },
    { value: 'other', label: t('otherDay') },
  ];
  const filters = (
    <Column gap="none">
      <Chips
        layout="spread"
        label={t('direction')}
        options={useDirectionOptions()}
        value={direction}
        onChange={setDirection}
      />
      <Chips layout="spread" label={common('date')} options={days} value={day} onChange={setDay} />
      {day === 'other' && (
        <ClockInput mode="date" label={common('date')} value={otherDate} onChange={setOtherDate} />
      )}
    </Column>
  );
  return (
    <Screen
      title={t('rides')}
      actions={<IconButton icon={faTicket} label={t('myBookings')} onPress={openMine} />}
    >
      <PagedList
        list={list}
        header={filters}
        renderItem={(ride) => (
          <RideCard ride={ride}>
            <RideTag ride={ride} />
          </RideCard>
        )}
        empty={{
          icon: faCarSide,
          title: t('noRides'),
          hint: t('noRidesHint'),
          action: { label: t('offer'), onPress: startOffering },
        }}
      />
      {list.items?.length !== 0 && <Fab icon={faPlus} label={t('offer')} onPress={startOffering} />}
    </Screen>
  );
}
