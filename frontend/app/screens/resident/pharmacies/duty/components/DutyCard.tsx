import { dutySpan } from '@citylife/contract/duty';
import { formatPhone } from '@citylife/contract/phone';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { Column, Row } from '../../../../../components/Stack';
import { Note, Tag } from '../../../../../components/Tag';
import { Text } from '../../../../../components/Text';
import { pharmacyText, statusText } from '../../../../../features/pharmacies';
import { useNeighbourhoodNames } from '../../../../../features/town';
import { formatSpan } from '../../../../../i18n/dates';
import { openDirections } from '../../../../../services/directions';
import { dial } from '../../../../../services/links';
import { styles } from '../styles';
import { t } from '../texts';
import type { NearbyDuty } from '../useNearestFirst';

function formatDistance(metres: number) {
  if (metres < 995) return t('metres', { metres: Math.round(metres / 10) * 10 });
  const tenths = Math.round(metres / 100);
  return t('kilometres', { whole: Math.floor(tenths / 10), tenths: tenths % 10 });
}

export function DutyCard({ duty, now }: { duty: NearbyDuty; now: number }) {
  const { name, ended, metres } = duty;
  const neighbourhood = useNeighbourhoodNames(duty.neighbourhoodId);
  const { from, until } = dutySpan(duty);
  const ink = ended ? 'secondary' : 'text';
  return (
    <Card testID="duty-card">
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="title" colour={ink} role="heading" aria-level={2} style={styles.name}>
            {name}
          </Text>
          {metres !== undefined && <Tag icon={faLocationArrow} label={formatDistance(metres)} />}
        </Row>
        <Text variant="label" colour={duty.open ? 'success' : 'secondary'}>
          {statusText(duty, now)}
        </Text>
        <Text colour={ink}>{[neighbourhood, duty.address].filter(Boolean).join(' · ')}</Text>
        <Text variant="small" colour="secondary">
          {`${formatSpan(from, until)}\n${formatPhone(duty.phone)}`}
        </Text>
      </Column>
      {duty.note ? <Note label={duty.note} tint={ended ? 'neutral' : 'notice'} /> : null}
      <Row wrap>
        <Button
          compact
          grow={!ended}
          look={ended ? 'plain' : 'filled'}
          icon={faPhone}
          label={pharmacyText('call')}
          spoken={pharmacyText('callName', { name })}
          onPress={() => dial(duty.phone)}
        />
        {!ended && (
          <Button
            compact
            grow
            look="outlined"
            icon={faDiamondTurnRight}
            label={pharmacyText('directions')}
            spoken={pharmacyText('directionsTo', { name })}
            onPress={() => openDirections(duty)}
          />
        )}
      </Row>
    </Card>
  );
}
