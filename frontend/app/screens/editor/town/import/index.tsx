import { townRoutes } from '@citylife/contract/town';
import { townSetupRoutes as routes } from '@citylife/contract/townSetup';
import { placeText } from '../../../../features/places';
import { ImportScreen } from '../../../../features/tableImport';
import { townSetupText as t } from '../../../../features/townSetup';
import { write } from '../../../../hooks/writes';
import { call } from '../../../../services/http';

export default function NeighbourhoodImportScreen() {
  return (
    <ImportScreen
      title={t('import')}
      advice={t('importAdvice')}
      placeholder={t('importExample')}
      columns={{ name: t('neighbourhoodName'), lat: placeText('lat'), lng: placeText('lng') }}
      preview={(source) => call(routes.previewNeighbourhoods, { body: { source } })}
      save={(source) =>
        write(routes.importNeighbourhoods, { body: { source } }, [townRoutes.neighbourhoods])
      }
    />
  );
}
