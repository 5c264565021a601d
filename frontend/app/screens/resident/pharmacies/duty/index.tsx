import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { useState } from 'react';
import { IconButton } from '../../../../components/Button';
import { Chips } from '../../../../components/Chips';
import { EmptyState, WhenLoaded } from '../../../../components/States';
import { Note } from '../../../../components/Tag';
import { TownMap } from '../../../../features/map';
import {
  pharmacyText,
  unpublishedText,
  useDuties,
  type Duties,
} from '../../../../features/pharmacies';
import { useIsEditor } from '../../../../hooks/useStore';
import { Page, Screen } from '../../../../layout/Screen';
import { goTo, type ScreenProps } from '../../../../services/navigation';
import { DutyCard } from './components/DutyCard';
import { styles } from './styles';
import { t } from './texts';
import { useNearestFirst, type NearbyDuty } from './useNearestFirst';

/** The pins, over the card of the one that was tapped. */
function DutyMap({ items, now }: { items: NearbyDuty[]; now: number }) {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = items.find(({ id }) => id === chosenId) ?? items[0];
  const pins = items.map(({ id, lat, lng, name, ended }) => ({
    id,
    lat,
    lng,
    label: name,
    muted: ended,
  }));
  return (
    <>
      <TownMap pins={pins} onPinPress={setChosenId} style={styles.map} />
      {chosen && <DutyCard duty={chosen} now={now} />}
    </>
  );
}

function DutyViews({ duties, startsOnMap }: { duties: Duties; startsOnMap: boolean }) {
  const [isMap, setIsMap] = useState(startsOnMap);
  const items = useNearestFirst(duties.items);
  const views = [
    { value: false, label: t('list'), icon: faList },
    { value: true, label: t('map'), icon: faMap },
  ];
  return (
    <>
      <Chips layout="spread" label={t('view')} options={views} value={isMap} onChange={setIsMap} />
      {!duties.published && <Note icon={faClock} label={unpublishedText(duties)} />}
      {isMap ? (
        <DutyMap items={items} now={duties.now} />
      ) : (
        items.map((duty) => <DutyCard key={duty.id} duty={duty} now={duties.now} />)
      )}
    </>
  );
}

export default function PharmaciesScreen({ route }: ScreenProps<'Pharmacies'>) {
  const loaded = useDuties();
  const edit = useIsEditor() && (
    <IconButton
      icon={faPen}
      size={18}
      label={pharmacyText('openRota')}
      onPress={() => goTo('Rota')}
    />
  );
  return (
    <Screen title={pharmacyText('title')} actions={edit}>
      <Page onRefresh={loaded.reload}>
        <WhenLoaded of={loaded}>
          {(duties) =>
            duties.items.length > 0 ? (
              <DutyViews duties={duties} startsOnMap={route.params?.view === 'map'} />
            ) : (
              <EmptyState
                icon={faStaffSnake}
                title={unpublishedText(duties)}
                hint={t('emptyHint')}
              />
            )
          }
        </WhenLoaded>
      </Page>
    </Screen>
  );
}
