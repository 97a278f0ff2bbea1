import { StyleSheet } from 'react-native';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

const SearchField = ({ label, ...fieldProps }) => (
    <TextField
        icon="search"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        action={
            fieldProps.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear"
                    tone="faint"
                    size={20}
                    onPress={() => fieldProps.onChange('')}
                    style={styles.clearButton}
                />
            )
        }
        {...fieldProps}
    />
);

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -10 } });

export default SearchField;
