import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { openPath } from '../../../../services/navigation';
import { styles } from '../styles';
import { t } from '../texts';

const TILES = [
  ['food', faUtensils, '/food'],
  ['trades', faScrewdriverWrench, '/trades'],
  ['rides', faCarSide, '/rides'],
  ['pharmacies', faStaffSnake, '/pharmacies'],
  ['secondhand', faTag, '/listings?tab=secondhand'],
  ['jobs', faBriefcase, '/listings?tab=job'],
  ['realEstate', faBuilding, '/real-estate'],
  ['vehicles', faCar, '/vehicles'],
] as const;

const LARGE_TEXT = 1.25;

export function Tiles() {
  const isTwoAcross = useWindowDimensions().fontScale > LARGE_TEXT;
  return (
    <Row wrap style={styles.tiles}>
      {TILES.map(([name, icon, path]) => (
        <Card
          key={name}
          onPress={() => openPath(path)}
          style={[styles.tile, isTwoAcross && styles.wideTile]}
        >
          <Icon icon={icon} size={26} colour="brand" />
          <Text variant="tag" centred>
            {t(name)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
