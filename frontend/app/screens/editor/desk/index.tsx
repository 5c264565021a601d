import { deskRoutes } from '@citylife/contract/desk';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Row } from '../../../components/Stack';
import { RotaWarning } from '../../../features/pharmacies';
import { useServerEvent } from '../../../hooks/useLive';
import { useRoute } from '../../../hooks/useRoute';
import { Screen } from '../../../layout/Screen';
import { refreshRoutes } from '../../../services/api';
import { openPath, type ScreenProps } from '../../../services/navigation';
import { DecisionSheet, type Decision } from './components/DecisionSheet';
import { DESK_ROUTES } from './deeds';
import { Log } from './sections/Log';
import { Officials } from './sections/Officials';
import { Reports } from './sections/Reports';
import { Suspensions } from './sections/Suspensions';
import { Verifications } from './sections/Verifications';
import { styles } from './styles';
import { t } from './texts';

const SECTIONS = {
  reports: Reports,
  verifications: Verifications,
  officials: Officials,
  suspensions: Suspensions,
  log: Log,
};
const NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

const OtherDuties = () => (
  <>
    <Row wrap spread>
      <Button
        compact
        look="plain"
        icon={faStaffSnake}
        label={t('rota')}
        onPress={() => openPath('/desk/rota')}
      />
      <Button
        compact
        look="plain"
        icon={faGear}
        label={t('town')}
        onPress={() => openPath('/desk/town')}
      />
    </Row>
    <RotaWarning />
  </>
);

export default function DeskScreen({ route }: ScreenProps<'Desk'>) {
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(
    NAMES.find((name) => name === route.params?.section) ?? 'reports',
  );
  const [decision, setDecision] = useState<Decision>();
  const waiting: Record<string, number> = useRoute(deskRoutes.waiting).data ?? {};
  const refresh = () => dispatch(refreshRoutes(DESK_ROUTES));
  useServerEvent('notification:new', refresh);

  function choose(name: typeof chosen) {
    setChosen(name);
    refresh();
  }

  const Section = SECTIONS[chosen];
  return (
    <Screen title={t('title')}>
      <View style={styles.chips}>
        <Chips
          label={t('title')}
          options={NAMES.map((name) => ({
            value: name,
            label: waiting[name] ? `${t(name)} (${waiting[name]})` : t(name),
          }))}
          value={chosen}
          onChange={choose}
        />
      </View>
      <Section header={<OtherDuties />} ask={setDecision} />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
