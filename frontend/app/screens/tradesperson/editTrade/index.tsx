import { formatPhone } from '@citylife/contract/phone';
import {
  TRADE_LIMITS,
  tradeProfileSchema,
  tradeRoutes,
  type OwnTradeProfile,
} from '@citylife/contract/trades';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { SelectField, TextField, ToggleField } from '../../../components/form';
import { Note } from '../../../components/Tag';
import { NeighbourhoodField } from '../../../features/town';
import { tradeText as t, TRADE_VIEWS, tradeOptions } from '../../../features/trades';
import { useRoute } from '../../../hooks/useRoute';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useStore';
import { useCreate, write } from '../../../hooks/writes';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { PendingScreen } from '../../../layout/Screen';
import { goBack } from '../../../services/navigation';
import { toast } from '../../../services/toast';

function ProfileForm({ profile }: { profile: OwnTradeProfile | null }) {
  const me = useMe();
  const form = useSchemaForm(tradeProfileSchema, {
    name: profile?.name ?? me?.displayName,
    trades: [...(profile?.trades ?? [])],
    neighbourhoodIds: [...(profile?.neighbourhoodIds ?? [])],
    // Never the account's number, which is private unless its owner types it here.
    phone: profile ? formatPhone(profile.phone) : '',
    bio: profile?.bio ?? '',
    isListed: profile?.isListed ?? true,
  });
  const create = useCreate(tradeRoutes.create, TRADE_VIEWS);
  const save = form.submit(async (body) => {
    if (profile) await write(tradeRoutes.edit, { params: { id: profile.id }, body }, TRADE_VIEWS);
    else await create.write({ body });
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen title={t('myTrade')} form={form} submit={{ label: common('save'), onPress: save }}>
      {profile?.verified && <Note tint="info" icon={faCircleCheck} label={t('badgeWarning')} />}
      <TextField
        form={form}
        name="name"
        label={t('name')}
        limit={TRADE_LIMITS.name}
        autoCapitalize="words"
      />
      <SelectField
        multiple
        form={form}
        name="trades"
        label={t('trades')}
        hint={t('tradesHint', { limit: TRADE_LIMITS.trades })}
        options={tradeOptions()}
      />
      <NeighbourhoodField
        multiple
        form={form}
        name="neighbourhoodIds"
        label={t('areas')}
        hint={t('areasHint')}
      />
      <TextField
        form={form}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
      />
      <TextField form={form} name="bio" label={t('bio')} limit={TRADE_LIMITS.bio} multiline />
      {profile && (
        <ToggleField form={form} name="isListed" label={t('isListed')} hint={t('isListedHint')} />
      )}
    </FormScreen>
  );
}

export default function EditTradeScreen() {
  const loaded = useRoute(tradeRoutes.mine);
  if (!loaded.data) return <PendingScreen title={t('myTrade')} of={loaded} />;
  return <ProfileForm profile={loaded.data.profile} />;
}
