import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of an ItemList row. A layout event can arrive after the cell has been recycled, and
 * FlashList throws if the old handler's index is past the end of the data. So it goes to the latest.
 */
const ListCell = ({ ref, onLayout, style, children }) => {
    const onLayoutRef = useRef(onLayout);
    useLayoutEffect(() => {
        onLayoutRef.current = onLayout;
    }, [onLayout]);
    return (
        <View ref={ref} onLayout={(event) => onLayoutRef.current(event)} style={style}>
            {children}
        </View>
    );
};

export default ListCell;
