import type { ListingSection } from '@citylife/contract/listingAttrs';
import {
  LISTING_SORTS,
  listingRoutes,
  type Listing,
  type ListingSort,
} from '@citylife/contract/listings';
import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../../constants/theme';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips, type Option } from '../../../components/Chips';
import { Fab } from '../../../components/Fab';
import { OptionSheet } from '../../../components/OptionSheet';
import { PagedList } from '../../../components/PagedList';
import { SearchBox } from '../../../components/SearchBox';
import { Column, Row } from '../../../components/Stack';
import { useDebounced } from '../../../hooks/useDebounced';
import { useRouteList } from '../../../hooks/useRoute';
import { common } from '../../../i18n/common';
import { goTo } from '../../../services/navigation';
import { startListing } from '../actions';
import { categoryOptions, SECTION_ICONS } from '../labels';
import { ListingSummary } from '../ListingSummary';
import { listingText as t } from '../texts';
import { activeFilters, toQuery, type Filters } from './filters';
import { FilterSheet } from './FilterSheet';

/** Offered among the second-hand categories, though it is a section with fields of its own. */
const VEHICLES = { value: 'vehicles', after: 3 };

const renderCard = (listing: Listing) => (
  <Card testID="listing" onPress={() => goTo('Listing', { id: listing.id })}>
    <ListingSummary listing={listing} />
  </Card>
);

function categoryChips(section: ListingSection): Option<string | null>[] {
  const categories = categoryOptions(section);
  if (section === 'secondhand')
    categories.splice(VEHICLES.after, 0, { value: VEHICLES.value, label: t('vehicle') });
  return [{ value: null, label: common('all') }, ...categories];
}

/** One section's listings, under their search, filters and order. */
export function ListingBrowser({ section }: { section: ListingSection }) {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [sort, setSort] = useState<ListingSort>('newest');
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const q = useDebounced(text.trim());
  const query = { ...toQuery(section, filters), q, sort };
  const list = useRouteList(listingRoutes.list, { query }, { keep: q ? 'never' : 'recent' });
  const filterCount = activeFilters(section, filters).length;
  const closeSheet = () => setSheet(undefined);

  function clear() {
    setText('');
    setFilters({});
  }

  const empty =
    q || filterCount > 0
      ? {
          icon: faMagnifyingGlass,
          title: common('noMatch'),
          hint: t('noMatchHint'),
          action: { label: t('clearFilters'), onPress: clear },
        }
      : { icon: SECTION_ICONS[section], title: t('none'), hint: t('noneHint') };
  return (
    <>
      <Row gap="none" style={styles.tools}>
        <Column fill style={styles.search}>
          <SearchBox label={t('search')} value={text} onChange={setText} />
        </Column>
        <IconButton
          icon={faArrowDownWideShort}
          colour={sort === 'newest' ? 'text' : 'brandStrong'}
          label={`${t('sort')}: ${t(sort)}`}
          onPress={() => setSheet('sort')}
        />
        <IconButton
          icon={faSliders}
          badge={filterCount}
          label={filterCount > 0 ? t('filtersOn', { count: filterCount }) : t('filters')}
          onPress={() => setSheet('filters')}
        />
      </Row>
      <Chips
        layout="bar"
        label={t('category')}
        options={categoryChips(section)}
        value={query.category ?? null}
        onChange={(category) =>
          category === VEHICLES.value ? goTo('Vehicles') : setFilters({ ...filters, category })
        }
      />
      <PagedList key={JSON.stringify(query)} list={list} renderItem={renderCard} empty={empty} />
      <Fab icon={faPlus} label={t('add')} onPress={() => startListing(section)} />
      {sheet === 'filters' && (
        <FilterSheet
          section={section}
          filters={filters}
          onChange={setFilters}
          onClose={closeSheet}
        />
      )}
      {sheet === 'sort' && (
        <OptionSheet
          title={t('sort')}
          options={LISTING_SORTS.map((value) => ({ value, label: t(value) }))}
          chosen={[sort]}
          onChoose={setSort}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs },
  search: { marginRight: space.xs },
});
