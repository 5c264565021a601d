import { formatPhone } from '@citylife/contract/phone';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button } from '../../../../components/Button';
import { dial } from '../../../../services/links';
import { t } from '../texts';

export const CallLink = ({ phone }: { phone: string }) => (
  <Button
    compact
    look="plain"
    icon={faPhone}
    label={formatPhone(phone)}
    spoken={t('call', { phone: formatPhone(phone) })}
    onPress={() => dial(phone)}
  />
);
