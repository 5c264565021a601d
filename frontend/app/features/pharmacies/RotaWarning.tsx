import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';
import { Note } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { goTo } from '../../services/navigation';
import { pharmacyText as t } from './texts';
import { useDuties } from './useDuties';

/** What an editor must hear about today's and tomorrow's rota, if anything. */
export function useRotaGap() {
  const { data } = useDuties();
  if (!data || data.isOutOfDate) return undefined;
  if (!data.published) return t('todayEmpty');
  return data.hasTomorrow ? undefined : t('tomorrowEmpty');
}

export function RotaWarning() {
  const gap = useRotaGap();
  if (!gap) return null;
  return (
    <Touchable role="link" onPress={() => goTo('Rota')} style={styles.target}>
      <Note icon={faTriangleExclamation} label={`${gap}. ${t('openRota')}.`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.target, justifyContent: 'center' } });
