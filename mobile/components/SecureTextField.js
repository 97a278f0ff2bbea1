import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

const SecureTextField = (fieldProps) => {
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <TextField
            icon="lock-closed-outline"
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            action={
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
                    tone="faint"
                    size={20}
                    onPress={() => setIsRevealed(!isRevealed)}
                    style={styles.revealButton}
                />
            }
            {...fieldProps}
        />
    );
};

const styles = StyleSheet.create({ revealButton: { marginHorizontal: -10 } });

export default SecureTextField;
