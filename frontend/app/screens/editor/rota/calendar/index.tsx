import { dutyDay } from '@citylife/contract/duty';
import { rotaRoutes } from '@citylife/contract/rota';
import { addDays, townClock, townInstant } from '@citylife/contract/time';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { Button, IconButton } from '../../../../components/Button';
import { Column, Row } from '../../../../components/Stack';
import { NotLoaded } from '../../../../components/States';
import { Note } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useRotaGap } from '../../../../features/pharmacies';
import { rotaText as t } from '../../../../features/rota';
import { useTown } from '../../../../features/town';
import { useNow } from '../../../../hooks/useNow';
import { useRoute } from '../../../../hooks/useRoute';
import { Page, Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';
import { DayCard, dayTitle, formatDate } from './components/DayCard';
import { PharmacyPicker } from './components/PharmacyPicker';

/** A month, and its dates from today on. */
function monthAhead(today: string, months: number) {
  const start = townClock(townInstant(today)).startOf('month').add(months, 'month');
  const first = start.format('YYYY-MM-DD');
  const dates = Array.from({ length: start.daysInMonth() }, (_, day) => addDays(first, day));
  return { first, month: start.format('YYYY-MM'), dates: dates.filter((date) => date >= today) };
}

export default function RotaScreen() {
  const today = dutyDay(useNow(), useTown()?.dutyOpensAt ?? '00:00');
  const [ahead, setAhead] = useState(0);
  const [addingTo, setAddingTo] = useState<string>();
  const { first, month, dates } = monthAhead(today, ahead);
  const duties = useRoute(rotaRoutes.month, { query: { month } });
  const pharmacies = useRoute(rotaRoutes.pharmacies);
  const gap = useRotaGap();
  const dutiesOn = (day: string) => duties.data?.items.filter(({ date }) => date === day) ?? [];
  const reload = () => Promise.all([duties.reload(), pharmacies.reload()]);

  return (
    <Screen title={t('title')}>
      <Page onRefresh={reload}>
        {gap && <Note icon={faTriangleExclamation} label={gap} />}
        <Row wrap>
          <Button
            compact
            grow
            icon={faFileArrowUp}
            label={t('import')}
            onPress={() => goTo('RotaImport')}
          />
          <Button
            compact
            grow
            look="outlined"
            icon={faStaffSnake}
            label={t('pharmacies')}
            onPress={() => goTo('KnownPharmacies')}
          />
        </Row>
        <Column>
          <Row>
            <IconButton
              icon={faChevronLeft}
              size={16}
              label={t('previousMonth')}
              disabled={ahead === 0}
              onPress={() => setAhead(ahead - 1)}
            />
            <Text variant="title" fill centred>
              {formatDate(first, 'MMMM YYYY')}
            </Text>
            <IconButton
              icon={faChevronRight}
              size={16}
              label={t('nextMonth')}
              onPress={() => setAhead(ahead + 1)}
            />
          </Row>
          {duties.data && pharmacies.data ? (
            dates.map((date) => (
              <DayCard
                key={date}
                title={dayTitle(date, today)}
                duties={dutiesOn(date)}
                onAdd={() => setAddingTo(date)}
              />
            ))
          ) : (
            <NotLoaded failure={duties.failure ?? pharmacies.failure} reload={reload} />
          )}
        </Column>
      </Page>
      {addingTo && pharmacies.data && (
        <PharmacyPicker
          date={addingTo}
          title={dayTitle(addingTo, today)}
          pharmacies={pharmacies.data.items}
          onDuty={dutiesOn(addingTo)}
          onClose={() => setAddingTo(undefined)}
        />
      )}
    </Screen>
  );
}
