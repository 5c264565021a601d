import {
  countOutcomes,
  type ImportedRow,
  type ImportReport,
  type Remark,
} from '@citylife/contract/tableImport';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Note, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { refusalText } from '../../i18n/refusals';
import { t } from './texts';

const ROWS_AT_A_TIME = 50;
const TINTS = {
  added: 'success',
  updated: 'info',
  unchanged: 'neutral',
  refused: 'error',
} as const;

export interface ReportProps {
  report: ImportReport;
  /** What to call each column, by its name in the API. */
  columns: Record<string, string>;
  /** Draws a problem that the editor can settle on the spot. Undefined for any other. */
  renderQuestion?(row: number, problem: Remark): ReactNode;
}

function ReportRow({
  imported: { row, name, details, outcome, problems, notices },
  columns,
  renderQuestion,
}: Omit<ReportProps, 'report'> & { imported: ImportedRow }) {
  function describe(remark: Remark) {
    const where = [columns[remark.field ?? ''], remark.cell && `“${remark.cell}”`];
    return [where.filter(Boolean).join(' '), refusalText(remark)].filter(Boolean).join(': ');
  }
  return (
    <Card testID={`import-row-${row}`}>
      <Column gap="none">
        <Row spread wrap>
          <Text variant="caption" colour="secondary">
            {t('row', { row })}
          </Text>
          <Tag label={t(outcome)} tint={TINTS[outcome]} />
        </Row>
        {name ? <Text variant="strong">{name}</Text> : null}
        {details.length > 0 && (
          <Text variant="small" colour="secondary">
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      {problems.map((problem, index) => (
        <Column key={index}>
          {renderQuestion?.(row, problem) ?? <Note tint="error" label={describe(problem)} />}
        </Column>
      ))}
      {notices.map((notice, index) => (
        <Note key={index} label={describe(notice)} />
      ))}
    </Card>
  );
}

const urgencyOf = ({ problems, notices }: ImportedRow) =>
  problems.length > 0 ? 2 : Number(notices.length > 0);

/** What an import would do, with the rows that need the editor first. */
export function Report({ report: { rows, ignoredColumns }, ...drawing }: ReportProps) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const sorted = [...rows].sort((a, b) => urgencyOf(b) - urgencyOf(a) || a.row - b.row);
  const more = Math.min(ROWS_AT_A_TIME, rows.length - shown);
  return (
    <Column>
      <Text variant="strong" role="status">
        {t('summary', countOutcomes(rows))}
      </Text>
      {ignoredColumns.length > 0 && (
        <Note tint="info" label={t('ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      {sorted.slice(0, shown).map((imported) => (
        <ReportRow key={imported.row} imported={imported} {...drawing} />
      ))}
      {more > 0 && (
        <Button
          compact
          look="outlined"
          label={t('moreRows', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Column>
  );
}
