import { reviewRoutes, type Review } from '@citylife/contract/reviews';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Age } from '../../components/Age';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useStore';
import { attempt } from '../../hooks/writes';
import { common } from '../../i18n/common';
import { refreshEverything } from '../../services/api';
import { confirm, showActions } from '../../services/prompts';
import { store } from '../../store';
import { Author, HiddenNote, safetyActions } from '../account';
import { Stars } from './Rating';
import { reviewText as t } from './texts';

async function remove(id: string) {
  const question = { title: t('removeTitle'), confirmLabel: common('delete'), destructive: true };
  if (!(await confirm(question))) return;
  // The target's rating changes too, and only its own feature knows which routes show that.
  if (await attempt(reviewRoutes.remove, { params: { id } })) store.dispatch(refreshEverything());
}

export function ReviewCard({ review }: { review: Review }) {
  const isMine = useMe()?.id === review.authorId;
  const showOptions = () =>
    showActions(
      isMine
        ? [
            {
              label: t('remove'),
              icon: faTrash,
              destructive: true,
              onPress: () => remove(review.id),
            },
          ]
        : safetyActions('review', review.id, review.author),
    );
  return (
    <Card>
      <Author
        user={review.author}
        action={
          <IconButton icon={faEllipsis} size={18} label={common('more')} onPress={showOptions} />
        }
      >
        <Age of={review.createdAt} />
      </Author>
      <HiddenNote reason={review.hiddenReason} />
      <Stars stars={review.stars} />
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}
