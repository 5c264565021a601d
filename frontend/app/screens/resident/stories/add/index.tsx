import { photoKeys } from '@citylife/contract/media';
import { storyRoutes } from '@citylife/contract/stories';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { isUploaded, PhotosField } from '../../../../components/form';
import { Picture } from '../../../../components/Picture';
import { storyText as t } from '../../../../features/stories';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useCreate } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { goBack } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';
import { styles } from './styles';

const schema = z.object({ photoKeys: photoKeys(1).min(1) });

export default function AddStoryScreen() {
  const form = useSchemaForm(schema, { photoKeys: [] });
  const [key] = useWatch({ control: form.control, name: 'photoKeys' });
  const add = useCreate(storyRoutes.add, [storyRoutes.list]);
  const share = form.submit(async ({ photoKeys: [photoKey = ''] }) => {
    await add.write({ body: { photoKey } });
    toast(t('shared'));
    goBack();
  });
  return (
    <FormScreen
      title={t('addStory')}
      form={form}
      submit={{ label: common('share'), onPress: share }}
    >
      <PhotosField form={form} name="photoKeys" label={t('photo')} hint={t('addHint')} most={1} />
      {key && isUploaded(key) && (
        <Picture isPrivate photo={{ key }} fit="contain" style={styles.preview} />
      )}
    </FormScreen>
  );
}
