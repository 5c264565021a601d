import type { Duty } from '@citylife/contract/duty';
import { addDays, townClock, townInstant } from '@citylife/contract/time';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { IconButton } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { MenuRow } from '../../../../../components/Rows';
import { Column, Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { rotaText as t } from '../../../../../features/rota';
import { language } from '../../../../../i18n';
import { common } from '../../../../../i18n/common';
import { goTo } from '../../../../../services/navigation';

export const formatDate = (date: string, pattern: string) =>
  townClock(townInstant(date)).locale(language()).format(pattern);

/** "Bugün · 12 Ocak Salı". */
export function dayTitle(date: string, today: string) {
  const day = formatDate(date, 'D MMMM dddd');
  if (date === today) return `${common('today')} · ${day}`;
  return date === addDays(today, 1) ? `${common('tomorrow')} · ${day}` : day;
}

export function DayCard({
  title,
  duties,
  onAdd,
}: {
  title: string;
  duties: Duty[];
  onAdd(): void;
}) {
  return (
    <Card>
      <Column gap="none">
        <Row>
          <Column fill gap="none">
            <Text variant="strong" role="heading" aria-level={2}>
              {title}
            </Text>
            {duties.length === 0 && (
              <Text variant="small" colour="secondary">
                {t('nobody')}
              </Text>
            )}
          </Column>
          <IconButton
            icon={faPlus}
            size={18}
            colour="brandStrong"
            label={t('addTo', { day: title })}
            onPress={onAdd}
          />
        </Row>
        {duties.map(({ id, name, opensAt, closesAt, note }) => (
          <MenuRow
            key={id}
            label={name}
            detail={[`${opensAt}–${closesAt}`, note].filter(Boolean).join(' · ')}
            onPress={() => goTo('EditDuty', { id })}
          />
        ))}
      </Column>
    </Card>
  );
}
