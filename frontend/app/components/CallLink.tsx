import { formatPhone } from '@citylife/contract/phone';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { common } from '../i18n/common';
import { dial } from '../services/links';
import { Button } from './Button';

export const CallLink = ({ phone }: { phone: string }) => (
  <Button
    compact
    look="plain"
    icon={faPhone}
    label={formatPhone(phone)}
    spoken={common('call', { phone: formatPhone(phone) })}
    onPress={() => dial(phone)}
  />
);
