import { commentRoutes, type Comment } from '@citylife/contract/comments';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Age } from '../../../../../components/Age';
import { Button, IconButton } from '../../../../../components/Button';
import { LinkedText } from '../../../../../components/LinkedText';
import { Column } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { Author, HiddenNote, safetyActions } from '../../../../../features/account';
import { newsText as t } from '../../../../../features/news';
import { useMe } from '../../../../../hooks/useStore';
import { attempt } from '../../../../../hooks/writes';
import { common } from '../../../../../i18n/common';
import { confirm, showActions } from '../../../../../services/prompts';
import { styles } from '../styles';
import type { ListedComment } from '../useComments';

interface Props {
  comment: ListedComment;
  /** Absent while comments are closed. */
  onReply?(comment: Comment): void;
  onDeleted(id: string): void;
}

export function CommentRow({ comment, onReply, onDeleted }: Props) {
  const { id, author } = comment;
  const isMine = useMe()?.id === comment.authorId;

  async function remove() {
    if (
      !(await confirm({
        title: t('deleteComment'),
        confirmLabel: common('delete'),
        destructive: true,
      }))
    )
      return;
    if (await attempt(commentRoutes.remove, { params: { id } })) onDeleted(id);
  }
  const showMenu = () =>
    showActions([
      isMine && { label: common('delete'), icon: faTrash, destructive: true, onPress: remove },
      ...safetyActions('comment', id, author),
    ]);

  return (
    <Column testID="comment">
      {comment.isOrphan && (
        <Text variant="small" colour="secondary">
          {t('commentGone')}
        </Text>
      )}
      <Column gap="none" style={comment.parentId !== null && styles.reply}>
        <Author
          user={author}
          action={
            <IconButton
              icon={faEllipsis}
              size={18}
              colour="secondary"
              label={common('more')}
              onPress={showMenu}
            />
          }
        >
          <Age of={comment.createdAt} />
        </Author>
        <Column gap="none" style={styles.underName}>
          <LinkedText>{comment.text}</LinkedText>
          <HiddenNote reason={comment.hiddenReason} />
          {onReply && (
            <Button compact look="plain" label={t('reply')} onPress={() => onReply(comment)} />
          )}
        </Column>
      </Column>
    </Column>
  );
}
