import { PROBLEM_CATEGORIES, type ProblemCategory } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipsField } from '../../../components/form';
import { Column } from '../../../components/Stack';
import { Note } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRouteList } from '../../../hooks/useRoute';
import type { Form } from '../../../hooks/useSchemaForm';
import { openItem } from '../itemActions';
import { MeTooButton } from '../ItemParts';
import { newsText as t } from '../texts';
import { useCard, useStoredList } from '../useFeed';
import type { ComposerValues } from './values';

const OFFERED = 3;

function OpenReport({ id }: { id: string }) {
  const card = useCard(id);
  if (!card) return null;
  return (
    <Card hasControls onPress={() => openItem(id)}>
      <Touchable role="link" onPress={() => openItem(id)}>
        <Text variant="strong">{card.title}</Text>
      </Touchable>
      <MeTooButton card={card} />
    </Card>
  );
}

function OpenReports(query: { category: ProblemCategory; neighbourhoodId: string }) {
  const { items } = useStoredList(
    useRouteList(
      newsRoutes.openProblems,
      { query: { ...query, limit: OFFERED } },
      { keep: 'never' },
    ),
  );
  if (!items?.length) return null;
  return (
    <Column>
      <Note tint="info" label={t('alreadyReported')} />
      {items.map((id) => (
        <OpenReport key={id} id={id} />
      ))}
    </Column>
  );
}

/** A citizen report's optional category, and the open reports that it may be repeating. */
export function ProblemFields({ form }: { form: Form<ComposerValues> }) {
  const [category, neighbourhoodId] = useWatch({
    control: form.control,
    name: ['problemCategory', 'neighbourhoodId'],
  });
  const [isOpen, setIsOpen] = useState(category !== null);
  if (!isOpen)
    return (
      <Button
        compact
        look="plain"
        icon={faTriangleExclamation}
        label={t('reportProblem')}
        onPress={() => setIsOpen(true)}
      />
    );
  const options = PROBLEM_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  return (
    <>
      <ChipsField
        optional
        form={form}
        name="problemCategory"
        label={t('problemCategory')}
        options={options}
      />
      {category && neighbourhoodId && (
        <OpenReports category={category} neighbourhoodId={neighbourhoodId} />
      )}
    </>
  );
}
