import { byDutyState, dutySpan } from '@citylife/contract/duty';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Skeleton } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { openDirections } from '../../services/directions';
import { dial } from '../../services/links';
import { goTo } from '../../services/navigation';
import { statusText, unpublishedText } from './status';
import { pharmacyText as t } from './texts';
import { useDuties } from './useDuties';

const openList = () => goTo('Pharmacies');

const NoPharmacy = ({ reason }: { reason: string }) => (
  <Card onPress={openList} style={styles.empty}>
    <Text variant="caption" colour="secondary">
      {t('title')}
    </Text>
    <Text variant="label">{reason}</Text>
  </Card>
);

/** The open pharmacy that stays open longest, one tap from a call. */
export function TonightCard() {
  const { data: duties, failure } = useDuties();
  if (!duties) return failure ? <NoPharmacy reason={t('notKnown')} /> : <Skeleton rows={1} />;
  const [duty, ...others] = duties.items
    .filter(({ ended }) => !ended)
    .sort((a, b) => byDutyState(a, b) || dutySpan(b).until - dutySpan(a).until);
  if (!duty) {
    return <NoPharmacy reason={duties.published ? t('allEnded') : unpublishedText(duties)} />;
  }
  const { name } = duty;
  return (
    <Card>
      <Row wrap>
        <Touchable role="link" onPress={openList} style={styles.summary}>
          <Text variant="caption" colour="secondary">
            {t(others.length > 0 ? 'tonightAndMore' : 'tonight', { count: others.length })}
          </Text>
          <Text variant="title">{name}</Text>
          <Text variant="label" colour={duty.open ? 'success' : 'secondary'}>
            {statusText(duty, duties.now)}
          </Text>
          {duty.note ? <Text variant="small">{duty.note}</Text> : null}
        </Touchable>
        <Row>
          <IconButton
            filled
            icon={faPhone}
            size={18}
            label={t('callName', { name })}
            onPress={() => dial(duty.phone)}
          />
          <IconButton
            filled
            icon={faDiamondTurnRight}
            size={20}
            label={t('directionsTo', { name })}
            onPress={() => openDirections(duty)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 0 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 170, minHeight: sizes.target },
});
