import { listingRoutes } from '@citylife/contract/listings';
import { formatPhone } from '@citylife/contract/phone';
import { faMessage } from '@fortawesome/free-solid-svg-icons/faMessage';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useState } from 'react';
import { Button } from '../../../../../components/Button';
import { Column, Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { listingText as t } from '../../../../../features/listings';
import { attempt } from '../../../../../hooks/writes';
import { dial, openOutside } from '../../../../../services/links';

const text = (phone: string) => openOutside(`sms:${phone}`);

/** The number is fetched on a tap, and then shown too: a desk has no dialler. */
export function ContactButtons({ id }: { id: string }) {
  const [known, setKnown] = useState<string>();

  async function reach(open: (phone: string) => Promise<unknown>) {
    const phone = known ?? (await attempt(listingRoutes.contact, { params: { id } }))?.phone;
    if (!phone) return;
    setKnown(phone);
    await open(phone);
  }

  return (
    <Column>
      {known ? (
        <Text variant="strong" centred selectable>
          {formatPhone(known)}
        </Text>
      ) : null}
      <Row wrap>
        <Button grow icon={faPhone} label={t('call')} onPress={() => reach(dial)} />
        <Button
          grow
          look="outlined"
          icon={faMessage}
          label={t('message')}
          onPress={() => reach(text)}
        />
      </Row>
    </Column>
  );
}
