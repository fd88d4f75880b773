import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { CardList } from './CardList';
import { Column } from './Layout';
import { NoDataState, StaleDataBanner } from './ServerStates';

/** A CardList of the items of `query` below `header`, with its loading, error and offline states. */
export function ServerList({ query, header, emptyState, ...listProps }) {
  const hasHeader = Boolean(header || (query.data && query.error));
  return (
    <CardList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      onRefresh={query.refetch}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={
        <Column gap="sm" style={hasHeader && styles.header}>
          <StaleDataBanner query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <NoDataState query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
