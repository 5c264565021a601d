import type { Comment } from '@citylife/contract/comments';
import { useRef, useState } from 'react';
import { PagedList, type ListHandle } from '../../../../components/PagedList';
import { Text } from '../../../../components/Text';
import { newsText as t, SaveAndShare } from '../../../../features/news';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import type { ScreenProps } from '../../../../services/navigation';
import { Article } from './components/Article';
import { CommentBox } from './components/CommentBox';
import { CommentRow } from './components/CommentRow';
import { useComments, type ListedComment } from './useComments';
import { useItem } from './useItem';

export default function NewsDetailScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'NewsDetail'>) {
  const comments = useComments(id);
  const { card, detail, failure, reload } = useItem(id, comments.list.reload);
  const [replyTo, setReplyTo] = useState<Comment>();
  const handle = useRef<ListHandle<ListedComment>>(null);

  if (!card) return <PendingScreen title={t('item')} of={{ failure, reload }} />;

  function showSent(comment: Comment) {
    comments.add(comment);
    setReplyTo(undefined);
    // A new thread goes first, which can be a long article away from where the reader is.
    if (!comment.parentId)
      requestAnimationFrame(
        () => void handle.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true }),
      );
  }

  const takesComments = !card.commentsClosedBy && card.status === 'published';
  const footer = takesComments ? (
    <CommentBox
      newsId={id}
      replyTo={replyTo}
      onCancelReply={() => setReplyTo(undefined)}
      onSent={showSent}
    />
  ) : (
    <Text variant="small" colour="secondary" centred>
      {t('commentsClosed')}
    </Text>
  );
  const list = {
    ...comments.list,
    items: comments.list.items ?? (card.commentCount === 0 ? [] : undefined),
    reload: () => Promise.all([reload(), comments.list.reload()]),
  };
  return (
    <Screen title={t('item')} actions={<SaveAndShare card={card} size={21} />} footer={footer}>
      <PagedList
        ref={handle}
        list={list}
        header={<Article card={card} detail={detail} />}
        empty={null}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            onReply={takesComments ? setReplyTo : undefined}
            onDeleted={comments.remove}
          />
        )}
      />
    </Screen>
  );
}
