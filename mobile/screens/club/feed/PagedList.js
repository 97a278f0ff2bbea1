import { StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import ItemList from '../../../components/ItemList.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import QueryBoundary from '../../shared/QueryBoundary.js';

/** The items of an infinite `query`. It loads the next page near the end, or on "Show more". */
const PagedList = ({ query, onRefresh, emptyState, ...listProps }) => {
    const refreshControl = usePullToRefresh(onRefresh);
    const loadNextPage = () => {
        if (query.hasNextPage && !query.isFetchingNextPage) {
            query.fetchNextPage();
        }
    };
    return (
        <ItemList
            data={query.data}
            refreshControl={refreshControl}
            onEndReached={loadNextPage}
            ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
            ListFooterComponent={
                query.hasNextPage && (
                    <Button
                        label="Show more"
                        variant="plain"
                        isLoading={query.isFetchingNextPage}
                        onPress={loadNextPage}
                        style={styles.moreButton}
                    />
                )
            }
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({ moreButton: { marginTop: ROW_GAP } });

export default PagedList;
