import type { MerchantPage } from '@citylife/contract/merchantPages';
import { formatPhone } from '@citylife/contract/phone';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { LinkedText } from '../../components/LinkedText';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Column } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { HiddenNote } from '../account';
import { shopText as t } from './texts';

export const VerifiedTag = () => <Tag tint="info" icon={faCircleCheck} label={t('verified')} />;

/** A merchant page's content, the same for its owner and for visitors. */
export const ShopProfile = ({ page }: { page: MerchantPage }) => (
  <>
    <HiddenNote reason={page.hiddenReason} />
    <PhotoGrid photos={page.photos} isPrivate={page.hiddenReason !== null} />
    <Column gap="xs">
      <Text variant="headline" role="heading" aria-level={2}>
        {page.name}
      </Text>
      {page.verified ? <VerifiedTag /> : <Tag label={t('unverified')} />}
    </Column>
    <Text variant="strong" selectable>
      {formatPhone(page.phone)}
    </Text>
    {page.about ? <LinkedText>{page.about}</LinkedText> : null}
  </>
);
