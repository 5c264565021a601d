import type { Tradesperson } from '@citylife/contract/trades';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Rating } from '../reviews';
import { useNeighbourhoodNames } from '../town';
import { tradeText as t, tradeName } from './texts';

interface Props {
  person: Tradesperson;
  /** In a list: makes the name a link, and keeps the neighbourhoods to one line. */
  onOpen?(): void;
  action?: ReactNode;
}

/** What people compare tradespeople by. */
export function TradespersonSummary({ person, onOpen, action }: Props) {
  const areas = useNeighbourhoodNames(...person.neighbourhoodIds) || t('wholeTown');
  const heading = (
    <>
      <Text variant="title">{person.name}</Text>
      <Text variant="small" colour="secondary">
        {person.trades.map((trade) => tradeName(trade)).join(', ')}
      </Text>
    </>
  );
  return (
    <>
      <Row>
        <Avatar name={person.name} size={onOpen ? 44 : 60} />
        <Column fill gap="none">
          {onOpen ? (
            <Touchable role="link" onPress={onOpen}>
              {heading}
            </Touchable>
          ) : (
            heading
          )}
        </Column>
        {action}
      </Row>
      <Row wrap>
        <Rating average={person.ratingAvg} count={person.reviewCount} />
        {person.verified && <Tag tint="info" icon={faCircleCheck} label={t('verified')} />}
      </Row>
      <Column gap="xs">
        <Fact icon={faScrewdriverWrench} text={t('jobCount', { count: person.completedJobs })} />
        <Fact icon={faLocationDot} text={areas} lines={onOpen && 1} />
      </Column>
    </>
  );
}
