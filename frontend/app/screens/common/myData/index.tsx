import { privacyRoutes } from '@citylife/contract/privacy';
import { townDate } from '@citylife/contract/time';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useState } from 'react';
import { SubmitButton } from '../../../components/form';
import { MenuRow } from '../../../components/Rows';
import { EmptyState } from '../../../components/States';
import { Note } from '../../../components/Tag';
import { defineTexts } from '../../../i18n';
import { failureText } from '../../../i18n/refusals';
import { Page, Screen } from '../../../layout/Screen';
import { call } from '../../../services/http';
import { goTo } from '../../../services/navigation';
import { saveJson } from '../../../services/saveFile';

const t = defineTexts('myData', {
  title: ['Verilerim', 'My data'],
  heading: ['Verilerinizin bir kopyası', 'A copy of your data'],
  holds: [
    'Hesabınız, haberleriniz, yorumlarınız, oylarınız, şikâyetleriniz, siparişleriniz, yolculuklarınız, ilanlarınız ve fotoğraflarınızın adresleri tek bir JSON dosyasında.',
    'Your account, posts, comments, votes, reports, orders, rides, listings and the addresses of your photos, in one JSON file.',
  ],
  care: [
    'Dosyada telefon numaranız, adresleriniz ve anketlerdeki oylarınız yer alır. Kiminle paylaştığınıza dikkat edin.',
    'The file holds your phone number, your addresses and how you voted. Take care whom you share it with.',
  ],
  notice: ['Neleri, neden saklıyoruz?', 'What we keep, and why'],
  download: ['Verilerimi indir', 'Download my data'],
});

export default function MyDataScreen() {
  const [problem, setProblem] = useState<string>();
  async function download() {
    setProblem(undefined);
    try {
      const data = await call(privacyRoutes.download);
      await saveJson(`citylife-${townDate(data.exportedAt)}.json`, data);
    } catch (failure) {
      setProblem(failureText(failure));
    }
  }
  return (
    <Screen
      title={t('title')}
      footer={<SubmitButton label={t('download')} onPress={download} problem={problem} />}
    >
      <Page>
        <EmptyState icon={faDownload} title={t('heading')} hint={t('holds')} />
        <Note label={t('care')} />
        <MenuRow
          icon={faShieldHalved}
          label={t('notice')}
          onPress={() => goTo('Legal', { page: 'privacy' })}
        />
      </Page>
    </Screen>
  );
}
