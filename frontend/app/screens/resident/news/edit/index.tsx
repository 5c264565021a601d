import { newsEditSchema, type NewsDetail } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { totalVotes } from '@citylife/contract/polls';
import {
  ContentFields,
  newsText as t,
  NoticeFields,
  PollFields,
  PressFields,
  speaksOfficially,
  storeItems,
  toRequest,
  valuesOf,
  type ComposerValues,
} from '../../../../features/news';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

function EditForm({ item }: { item: NewsDetail }) {
  const me = useMe();
  const isOfficial = item.notice !== undefined && speaksOfficially(item, me);
  const isFrozen = item.poll !== null && totalVotes(item.poll) > 0;
  const form = useSchemaForm(newsEditSchema, valuesOf(item), (values: ComposerValues) =>
    toRequest(values, isOfficial),
  );
  const save = form.submit(async (body) => {
    storeItems(
      await write(newsRoutes.edit, { params: { id: item.id }, body }, [
        newsRoutes.detail,
        newsRoutes.history,
      ]),
    );
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen
      title={t('editTitle')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <ContentFields form={form} isTitleFrozen={isFrozen} />
      {item.kind === 'press' && <PressFields form={form} />}
      {isOfficial && <NoticeFields form={form} />}
      {item.poll && !isFrozen && <PollFields form={form} isEdit />}
    </FormScreen>
  );
}

export default function EditNewsScreen({ route: { params } }: ScreenProps<'EditNews'>) {
  const item = useRoute(newsRoutes.detail, { params });
  // Saving a stale copy would undo a later edit, so the form starts again if a newer one comes.
  return item.data ? (
    <EditForm key={item.data.editedAt} item={item.data} />
  ) : (
    <PendingScreen title={t('editTitle')} of={item} />
  );
}
