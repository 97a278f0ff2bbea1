/** Calls `onChange(value, previousValue)` when `select(state)` changes. Returns `unsubscribe`. */
export const watchState = (store, select, onChange) => {
    let currentValue = select(store.getState());
    return store.subscribe(() => {
        const previousValue = currentValue;
        currentValue = select(store.getState());
        if (currentValue !== previousValue) {
            onChange(currentValue, previousValue);
        }
    });
};
