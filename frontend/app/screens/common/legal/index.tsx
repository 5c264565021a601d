import { formatPhone } from '@citylife/contract/phone';
import { townRoutes, type Town } from '@citylife/contract/town';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Card } from '../../../components/Card';
import { MenuRow, SectionTitle } from '../../../components/Rows';
import { Column } from '../../../components/Stack';
import { Gone } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useRoute } from '../../../hooks/useRoute';
import { defineTexts } from '../../../i18n';
import { Page, PendingScreen, Screen } from '../../../layout/Screen';
import { dial, openOutside } from '../../../services/links';
import type { ScreenProps } from '../../../services/navigation';
import { contact } from './documents/contact';
import { privacy } from './documents/privacy';
import { rules } from './documents/rules';
import { terms } from './documents/terms';

const DOCUMENTS = new Map(Object.entries({ terms, rules, privacy, contact }));

const t = defineTexts('legal', {
  unnamed: ['bu sunucunun işletmecisi', 'the operator of this server'],
  contact: ['İletişim bilgileri', 'Contact details'],
  noContact: [
    'İşletmeci henüz iletişim bilgisi girmedi.',
    'The operator has not entered contact details yet.',
  ],
});

function ContactDetails({ town }: { town: Town }) {
  const { operatorName, contactAddress, contactEmail: email, contactPhone: phone } = town;
  return (
    <Card>
      <SectionTitle title={operatorName || t('contact')} />
      {contactAddress ? <Text selectable>{contactAddress}</Text> : null}
      {email ? (
        <MenuRow
          plain
          icon={faEnvelope}
          label={email}
          onPress={() => openOutside(`mailto:${email}`)}
        />
      ) : null}
      {phone ? (
        <MenuRow plain icon={faPhone} label={formatPhone(phone)} onPress={() => dial(phone)} />
      ) : null}
      {!(contactAddress || email || phone) && <Text colour="secondary">{t('noContact')}</Text>}
    </Card>
  );
}

export default function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const settings = useRoute(townRoutes.town, {}, { keep: 'always' });
  const town = settings.data;
  if (!town) return <PendingScreen title="" of={settings} />;
  const particulars = { town: town.name, operator: town.operatorName || t('unnamed') };
  const document = DOCUMENTS.get(route.params.page)?.(particulars);
  return (
    <Screen title={document?.title ?? ''}>
      <Page>
        {document?.sections.map(([heading = '', ...paragraphs]) => (
          <Column key={heading}>
            <SectionTitle title={heading} />
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
        {document ? <ContactDetails town={town} /> : <Gone />}
      </Page>
    </Screen>
  );
}
