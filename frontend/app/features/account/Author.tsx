import type { PublicUser } from '@citylife/contract/accounts';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { Note, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { reasonText } from '../../i18n/reportReasons';
import { accountText as t } from './texts';

export const nameOf = (user: PublicUser) => (user.id ? user.displayName : t('deletedUser'));

/** Drawn apart from the name, with an icon and a ground that no name can have. */
export const OfficialBadge = ({ title }: { title: string }) => (
  <Tag tint="info" icon={faCircleCheck} label={title} />
);

interface Props {
  user: PublicUser;
  /** The small line under the name. */
  children?: ReactNode;
  /** In place of the user's own official title. */
  badge?: string;
  action?: ReactNode;
}

export function Author({ user, children, badge = user.officialTitle ?? undefined, action }: Props) {
  return (
    <Row>
      <Avatar name={nameOf(user)} />
      <Column fill gap="none">
        <Row wrap gap="xs">
          <Text variant="label">{nameOf(user)}</Text>
          {badge ? <OfficialBadge title={badge} /> : null}
        </Row>
        <Text variant="caption" colour="secondary">
          {children}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

/** Tells an author that reports have hidden what they posted. */
export const HiddenNote = ({ reason }: { reason: string | null }) =>
  reason === null ? null : (
    <Note icon={faEyeSlash} label={t('hidden', { reason: reasonText(reason) })} />
  );
