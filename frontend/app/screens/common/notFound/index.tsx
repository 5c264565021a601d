import { Gone } from '../../../components/States';
import { Screen } from '../../../layout/Screen';

export default function NotFoundScreen() {
  return (
    <Screen title="">
      <Gone />
    </Screen>
  );
}
