import { isEqual } from 'es-toolkit';
import { memo, useEffect, useRef, useState } from 'react';
import ItemList from './ItemList.js';
import ListHeading from './ListHeading.js';
import ScrollContent from './ScrollContent.js';

// Every row can change at each keystroke, so few are kept beyond the edge or under the keyboard.
const DRAW_DISTANCE = 60;
const MAX_SPARE_ROW_COUNT = 0;

// Keyed by position, a new result updates the row in its place, and no row is moved or remounted.
const getPositionKey = (_item, index) => String(index);

const getItemType = (item) => (item.heading ? 'heading' : 'result');

const ResultRows = memo(({ items, renderMatch, header }) => {
    const listRef = useRef(null);
    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [items]);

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
            ListHeaderComponent={header}
        />
    );
});

/** Rows of `renderMatch(item)` and `{ heading }` items, or `emptyState` if there are none. */
const SearchResultList = ({ items, emptyState, ...rowProps }) => {
    // Many keystrokes leave the results as they were, and then the list is not redrawn.
    const [shownItems, setShownItems] = useState(items);
    if (!isEqual(items, shownItems)) {
        setShownItems(items);
    }
    return items.length > 0 ? (
        <ResultRows items={shownItems} {...rowProps} />
    ) : (
        <ScrollContent>{emptyState}</ScrollContent>
    );
};

export default SearchResultList;
