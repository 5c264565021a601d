import { menuItemInputSchema, menuRoutes, type MenuItem } from '@citylife/contract/restaurants';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { IconButton } from '../../../components/Button';
import { MoneyField, TextField } from '../../../components/form';
import { Gone } from '../../../components/States';
import { sectionsOf } from '../../../features/food';
import { merchantText as t, MyRestaurant, Suggestions } from '../../../features/merchant';
import { useRoute } from '../../../hooks/useRoute';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { attempt, useCreate, write } from '../../../hooks/writes';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { PendingScreen, Screen } from '../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../services/navigation';
import { confirm } from '../../../services/prompts';

const REFRESHES = [menuRoutes.list];

function DishForm({
  restaurantId,
  dishes,
  dish,
}: {
  restaurantId: string;
  dishes: MenuItem[];
  dish?: MenuItem;
}) {
  const addition = useCreate(menuRoutes.add, REFRESHES);
  const form = useSchemaForm(menuItemInputSchema, {
    name: dish?.name ?? '',
    price: dish?.price,
    // A menu is usually typed in one section at a time.
    section: (dish ?? dishes.at(-1))?.section ?? '',
  });
  const save = form.submit(async (body) => {
    if (dish) await write(menuRoutes.change, { params: { id: dish.id }, body }, REFRESHES);
    else await addition.write({ params: { id: restaurantId }, body });
    goBack();
  });

  async function remove({ id, name }: MenuItem) {
    const question = {
      title: t('deleteDish', { name }),
      confirmLabel: common('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    if (!(await attempt(menuRoutes.remove, { params: { id } }, REFRESHES))) return;
    form.reset();
    goBack();
  }

  return (
    <FormScreen
      title={t(dish ? 'editDish' : 'addDish')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
      actions={
        dish && (
          <IconButton
            icon={faTrash}
            size={20}
            label={common('delete')}
            onPress={() => remove(dish)}
          />
        )
      }
    >
      <TextField form={form} name="name" label={t('dishName')} />
      <MoneyField form={form} name="price" label={t('price')} />
      <TextField form={form} name="section" label={t('section')} hint={t('sectionHint')} />
      <Suggestions form={form} name="section" label={t('section')} texts={sectionsOf(dishes)} />
    </FormScreen>
  );
}

function DishEditor({ restaurantId, dishId }: { restaurantId: string; dishId?: string }) {
  const menu = useRoute(menuRoutes.list, { params: { id: restaurantId } });
  if (!menu.data) return <PendingScreen title="" of={menu} />;
  const dish = menu.data.items.find(({ id }) => id === dishId);
  if (dishId && !dish) {
    return (
      <Screen title="">
        <Gone />
      </Screen>
    );
  }
  return <DishForm restaurantId={restaurantId} dishes={menu.data.items} dish={dish} />;
}

export default function DishEditorScreen({ route }: ScreenProps<'DishEditor'>) {
  return (
    <MyRestaurant>
      {({ id }) => <DishEditor restaurantId={id} dishId={route.params?.id} />}
    </MyRestaurant>
  );
}
