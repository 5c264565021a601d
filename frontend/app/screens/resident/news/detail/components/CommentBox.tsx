import { commentInputSchema, commentRoutes, type Comment } from '@citylife/contract/comments';
import { check } from '@citylife/contract/refusals';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { colours } from '../../../../../../constants/theme';
import { IconButton } from '../../../../../components/Button';
import { Field } from '../../../../../components/form';
import { Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { nameOf } from '../../../../../features/account';
import { newsText as t } from '../../../../../features/news';
import { useDraft } from '../../../../../hooks/useDraft';
import { useIsOffline } from '../../../../../hooks/useStore';
import { useCreate } from '../../../../../hooks/writes';
import { common } from '../../../../../i18n/common';
import { refusalText } from '../../../../../i18n/refusals';
import { styles } from '../styles';

const ONE_LINE = 32;
const draftSchema = z.object({ newsId: z.string(), text: z.string() });

interface Props {
  newsId: string;
  replyTo: Comment | undefined;
  onCancelReply(): void;
  onSent(comment: Comment): void;
}

export function CommentBox({ newsId, replyTo, onCancelReply, onSent }: Props) {
  const [draft, saveDraft] = useDraft('comment', draftSchema);
  const [text, setText] = useState(draft?.newsId === newsId ? draft.text : '');
  const input = useRef<TextInput>(null);
  const add = useCreate(commentRoutes.add);
  const isOffline = useIsOffline();
  useEffect(() => replyTo && input.current?.focus(), [replyTo]);

  const isEmpty = text.trim() === '';
  const [refusal] = check(commentInputSchema, { text }).refusals ?? [];
  const error = isEmpty
    ? undefined
    : isOffline
      ? common('offlineSubmit')
      : refusal && refusalText(refusal);

  function change(next: string) {
    setText(next);
    saveDraft(next ? { newsId, text: next } : undefined);
  }

  async function send() {
    const comment = await add.attempt({
      params: { id: newsId },
      body: { text, parentId: replyTo?.id },
    });
    if (!comment) return;
    change('');
    onSent(comment);
  }

  return (
    <Field error={error}>
      {replyTo && (
        <Row>
          <Text variant="small" colour="secondary" numberOfLines={1} fill>
            {t('replyingTo', { name: nameOf(replyTo.author) })}
          </Text>
          <IconButton
            icon={faXmark}
            size={16}
            colour="secondary"
            label={common('cancel')}
            onPress={onCancelReply}
          />
        </Row>
      )}
      <Row gap="xs">
        <TextInput
          ref={input}
          multiline
          aria-label={t('writeComment')}
          placeholder={t('writeComment')}
          placeholderTextColor={colours.hint}
          value={text}
          onChangeText={change}
          style={[
            styles.input,
            (text.length > ONE_LINE || text.includes('\n')) && styles.tallInput,
          ]}
        />
        <IconButton
          icon={faPaperPlane}
          colour="brand"
          label={t('send')}
          disabled={isEmpty || error !== undefined}
          onPress={send}
        />
      </Row>
    </Field>
  );
}
