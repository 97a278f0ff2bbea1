/** The Move up and Move down menu options for `key`: the alternative to dragging. */
export const createMoveOptions = (keys, key, onReorder) => {
    const index = keys.indexOf(key);
    const moveToIndex = (targetIndex) => {
        const reorderedKeys = keys.filter((otherKey) => otherKey !== key);
        reorderedKeys.splice(targetIndex, 0, key);
        onReorder(reorderedKeys);
    };
    return [
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveToIndex(index - 1) },
        index < keys.length - 1 && {
            label: 'Move down',
            icon: 'arrow-down',
            onPress: () => moveToIndex(index + 1),
        },
    ];
};
