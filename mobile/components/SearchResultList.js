import { useEffect, useRef } from 'react';
import ItemList from './ItemList.js';
import ListHeading from './ListHeading.js';

// Every row can change at each keystroke, so few are kept beyond the edge or under the keyboard.
const DRAW_DISTANCE = 60;
const MAX_SPARE_ROW_COUNT = 0;

// Keyed by position, a new result updates the row in its place, and no row is moved or remounted.
const getPositionKey = (_item, index) => String(index);

const getItemType = (item) => (item.heading ? 'heading' : 'result');

/** Rows of `renderMatch(item)` and `{ heading }` items. It returns to the top when `searchKey` changes. */
const SearchResultList = ({ items, renderMatch, searchKey, ...listProps }) => {
    const listRef = useRef(null);
    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [searchKey]);

    return (
        <ItemList
            ref={listRef}
            isFlush
            data={items}
            renderItem={({ item }) =>
                item.heading ? <ListHeading title={item.heading} /> : renderMatch(item)
            }
            keyExtractor={getPositionKey}
            getItemType={getItemType}
            drawDistance={DRAW_DISTANCE}
            maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
            {...listProps}
        />
    );
};

export default SearchResultList;
