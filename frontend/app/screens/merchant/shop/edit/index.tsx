import {
  MERCHANT_PAGE_LIMITS as LIMITS,
  merchantPageInputSchema,
  merchantPageRoutes,
  type MerchantPage,
} from '@citylife/contract/merchantPages';
import { formatPhone } from '@citylife/contract/phone';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { PhotosField, TextField } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import { SHOP_READS, shopText as t } from '../../../../features/merchantPages';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useCreate, write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

const valuesOf = (page: MerchantPage | null) => ({
  name: page?.name ?? '',
  phone: formatPhone(page?.phone ?? ''),
  about: page?.about ?? '',
  photoKeys: page?.photoKeys ?? [],
});

function ShopForm({ page }: { page: MerchantPage | null }) {
  const form = useSchemaForm(merchantPageInputSchema, valuesOf(page));
  const create = useCreate(merchantPageRoutes.add, SHOP_READS);
  const save = form.submit(async (body) => {
    if (page) await write(merchantPageRoutes.edit, { params: { id: page.id }, body }, SHOP_READS);
    else await create.write({ body });
    toast(page ? common('saved') : t('created'));
    goBack();
  });
  return (
    <FormScreen
      title={t('mine')}
      form={form}
      submit={{ label: page ? common('save') : t('create'), onPress: save }}
    >
      {page?.verified && <Note tint="info" icon={faCircleCheck} label={t('reverify')} />}
      <TextField form={form} name="name" label={t('name')} autoCapitalize="words" />
      <TextField
        form={form}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
      />
      <TextField
        multiline
        form={form}
        name="about"
        label={t('about')}
        hint={t('aboutHint')}
        limit={LIMITS.about}
      />
      <PhotosField form={form} name="photoKeys" label={common('photos')} most={LIMITS.photos} />
    </FormScreen>
  );
}

export default function EditShopScreen() {
  const mine = useRoute(merchantPageRoutes.mine);
  if (!mine.data) return <PendingScreen title={t('mine')} of={mine} />;
  // Saving a stale copy would undo a later edit, so the form starts again if a newer one comes.
  return <ShopForm key={JSON.stringify(valuesOf(mine.data.page))} page={mine.data.page} />;
}
