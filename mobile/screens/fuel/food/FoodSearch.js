import { useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState.js';
import SearchField from '../../../components/SearchField.js';
import SearchResultList from '../../../components/SearchResultList.js';
import { GUTTER } from '../../../src/theme/index.js';
import { useFoodItems } from './useFoodItems.js';

/** The search field and its results. `suggestionsHeader` shows until something is typed. */
const FoodSearch = ({ meal, today, suggestionsHeader, renderFood }) => {
    const [searchText, setSearchText] = useState('');
    const query = searchText.trim();
    const items = useFoodItems({ query, meal, today });
    return (
        <>
            <SearchField
                label="Search foods"
                value={searchText}
                onChange={setSearchText}
                style={styles.field}
            />
            <SearchResultList
                items={items}
                renderMatch={renderFood}
                header={query === '' ? suggestionsHeader : null}
                emptyState={
                    <EmptyState
                        icon="search"
                        title="No foods match"
                        message="Try a simpler word, or add the parts of your meal one by one."
                        action={{ label: 'Clear search', onPress: () => setSearchText('') }}
                    />
                }
            />
        </>
    );
};

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingVertical: 12 } });

export default FoodSearch;
