import { useState } from 'react';
import Sortable from 'react-native-sortables';
import { ROW_GAP } from '../src/theme/index.js';

/**
 * A column of `renderItem({ item: key })`, reordered by each item's DragHandle.
 * `scrollRef` is the animated ref of the scroll view around it.
 */
const SortableColumn = ({ keys, renderItem, onReorder, scrollRef }) => {
    const [isDragging, setIsDragging] = useState(false);
    const finishDrag = ({ data }) => {
        setIsDragging(false);
        onReorder(data);
    };
    return (
        <Sortable.Grid
            data={keys}
            keyExtractor={String}
            renderItem={renderItem}
            onDragStart={() => setIsDragging(true)}
            onDragEnd={finishDrag}
            // While enabled, auto-scroll runs a callback on every frame, even with no drag.
            autoScrollEnabled={isDragging}
            scrollableRef={scrollRef}
            rowGap={ROW_GAP}
            customHandle
            dragActivationDelay={0}
            dragActivationFailOffset={100}
            // Cards can be taller than the screen, so the finger decides the order and not their centre.
            reorderTriggerOrigin="touch"
            enableActiveItemSnap={false}
            overDrag="vertical"
            activeItemScale={1.02}
            itemEntering={null}
            itemExiting={null}
        />
    );
};

export default SortableColumn;
