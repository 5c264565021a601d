import { formatPhone } from '@citylife/contract/phone';
import { rotaRoutes, type Pharmacy } from '@citylife/contract/rota';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { Card } from '../../../../components/Card';
import { Fab } from '../../../../components/Fab';
import { PagedList } from '../../../../components/PagedList';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { rotaText as t } from '../../../../features/rota';
import { useNeighbourhoodNames } from '../../../../features/town';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

function PharmacyCard({ id, name, neighbourhoodId, address, phone }: Pharmacy) {
  const neighbourhood = useNeighbourhoodNames(neighbourhoodId);
  return (
    <Card onPress={() => goTo('EditPharmacy', { id })}>
      <Column gap="none">
        <Text variant="title">{name}</Text>
        <Text variant="small" colour="secondary">
          {`${neighbourhood} · ${address}\n${formatPhone(phone)}`}
        </Text>
      </Column>
    </Card>
  );
}

export default function KnownPharmaciesScreen() {
  const add = { label: t('newPharmacy'), onPress: () => goTo('EditPharmacy') };
  return (
    <Screen title={t('pharmacies')}>
      <PagedList
        list={useRouteList(rotaRoutes.pharmacies)}
        renderItem={(pharmacy) => <PharmacyCard {...pharmacy} />}
        empty={{
          icon: faStaffSnake,
          title: t('noPharmacies'),
          hint: t('noPharmaciesHint'),
          action: add,
        }}
      />
      <Fab icon={faPlus} {...add} />
    </Screen>
  );
}
