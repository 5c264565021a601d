import { menuRoutes, type MenuItem } from '@citylife/contract/restaurants';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { Switch } from 'react-native-paper';
import { colours } from '../../../../constants/theme';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { DishRow, foodText, MenuList } from '../../../features/food';
import { merchantText as t, MyRestaurant } from '../../../features/merchant';
import { useRoute } from '../../../hooks/useRoute';
import { attempt } from '../../../hooks/writes';
import { Screen } from '../../../layout/Screen';
import { goTo } from '../../../services/navigation';

const setAvailable = (id: string, available: boolean) =>
  void attempt(menuRoutes.change, { params: { id }, body: { available } }, [menuRoutes.list]);

const renderDish = ({ id, name, price, available }: MenuItem) => (
  <DishRow name={name} price={price} isDimmed={!available}>
    <Row>
      <Switch
        aria-label={t('available', { name })}
        value={available}
        onValueChange={(next) => setAvailable(id, next)}
        color={colours.brandStrong}
      />
      <IconButton
        icon={faPen}
        size={18}
        label={t('editNamed', { name })}
        onPress={() => goTo('DishEditor', { id })}
      />
    </Row>
  </DishRow>
);

function MenuEditor({ id }: { id: string }) {
  const menu = useRoute(menuRoutes.list, { params: { id } });
  return (
    <Screen
      title={foodText('menu')}
      footer={<Button icon={faPlus} label={t('addDish')} onPress={() => goTo('DishEditor')} />}
    >
      <MenuList
        menu={menu}
        renderDish={renderDish}
        empty={{ icon: faUtensils, title: foodText('emptyMenu'), hint: t('emptyMenuHint') }}
        header={
          menu.data?.items[0] && (
            <Text variant="small" colour="secondary">
              {t('menuHint')}
            </Text>
          )
        }
      />
    </Screen>
  );
}

export default function MenuEditorScreen() {
  return <MyRestaurant>{({ id }) => <MenuEditor id={id} />}</MyRestaurant>;
}
