import { formatMoney } from '@citylife/contract/money';
import { MAX_QUANTITY, type OrderLine } from '@citylife/contract/orders';
import type { MenuItem } from '@citylife/contract/restaurants';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colours, radius, space } from '../../../constants/theme';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { SectionTitle } from '../../components/Rows';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Loaded } from '../../hooks/useRoute';
import { foodText as t } from './texts';

const NAME_WIDTH = 120;

interface DishProps {
  name: string;
  price: number;
  isDimmed?: boolean;
  /** Its controls, which drop below the name when large text leaves no room. */
  children: ReactNode;
}

export function DishRow({ name, price, isDimmed, children }: DishProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.dish}>
      <Column gap="none" style={[styles.words, { flexBasis: NAME_WIDTH * fontScale }]}>
        <Text variant="strong" colour={isDimmed ? 'secondary' : 'text'}>
          {name}
        </Text>
        <Text variant="label" colour={isDimmed ? 'secondary' : 'brandStrong'}>
          {formatMoney(price)}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function Quantity({ line, onChange }: { line: OrderLine; onChange(line: OrderLine): void }) {
  const { name, qty } = line;
  return (
    <Row gap="xs" style={styles.quantity}>
      {qty > 0 && (
        <>
          <IconButton
            icon={faMinus}
            size={16}
            colour="brandStrong"
            label={t('removeOne', { name })}
            onPress={() => onChange({ ...line, qty: qty - 1 })}
          />
          <Text variant="strong" aria-live="polite">
            {qty}
          </Text>
        </>
      )}
      <IconButton
        icon={faPlus}
        size={16}
        filled={qty === 0}
        colour="brandStrong"
        label={t('addOne', { name })}
        disabled={qty >= MAX_QUANTITY}
        onPress={() => onChange({ ...line, qty: qty + 1 })}
      />
    </Row>
  );
}

export const sectionsOf = (dishes: MenuItem[]) => [
  ...new Set(dishes.map(({ section }) => section)),
];

interface MenuProps extends Pick<ComponentProps<typeof PagedList>, 'header' | 'empty'> {
  menu: Loaded<{ items: MenuItem[] }>;
  renderDish(dish: MenuItem): ReactElement;
}

/** Dishes under their sections, which come in the order that they were first used. */
export function MenuList({ menu, renderDish, ...frame }: MenuProps) {
  const dishes = menu.data?.items;
  const items = useMemo(
    () =>
      dishes &&
      sectionsOf(dishes).flatMap((name) => [
        name,
        ...dishes.filter(({ section }) => section === name),
      ]),
    [dishes],
  );
  return (
    <PagedList
      list={{ ...menu, items, hasMore: false, loadMore: () => undefined }}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === 'string' ? <SectionTitle title={row} /> : renderDish(row)
      }
      {...frame}
    />
  );
}

const styles = StyleSheet.create({
  dish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  quantity: { borderRadius: radius.round, backgroundColor: colours.page },
});
