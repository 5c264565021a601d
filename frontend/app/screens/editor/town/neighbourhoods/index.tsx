import { townRoutes } from '@citylife/contract/town';
import { fold } from '@citylife/contract/turkish';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { PagedList } from '../../../../components/PagedList';
import { MenuRow } from '../../../../components/Rows';
import { SearchBox } from '../../../../components/SearchBox';
import { Row } from '../../../../components/Stack';
import { townSetupText as t } from '../../../../features/townSetup';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

export default function NeighbourhoodsScreen() {
  const [search, setSearch] = useState('');
  const list = useRouteList(townRoutes.neighbourhoods, {}, { keep: 'always' });
  const items = list.items?.filter(({ name }) => fold(name).includes(fold(search.trim())));
  const header = (
    <>
      <Row wrap>
        <Button
          compact
          grow
          icon={faPlus}
          label={t('newNeighbourhood')}
          onPress={() => goTo('EditNeighbourhood')}
        />
        <Button
          compact
          grow
          look="outlined"
          icon={faFileArrowUp}
          label={t('import')}
          onPress={() => goTo('NeighbourhoodImport')}
        />
      </Row>
      <SearchBox label={common('search')} value={search} onChange={setSearch} />
    </>
  );
  return (
    <Screen title={t('neighbourhoods')}>
      <PagedList
        list={{ ...list, items }}
        header={header}
        renderItem={({ id, name, lat }) => (
          <MenuRow
            icon={faLocationDot}
            label={name}
            detail={lat === null ? t('notPlaced') : undefined}
            onPress={() => goTo('EditNeighbourhood', { id })}
          />
        )}
        empty={{ icon: faLocationDot, title: common('noMatch') }}
      />
    </Screen>
  );
}
