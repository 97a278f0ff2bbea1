import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import { NewerStorageVersionError } from '../../src/store/persistence/rowFormat.js';

const NEWER_DATA_TEXT = {
    icon: 'arrow-up-circle-outline',
    title: 'Chalkbell needs an update',
    message:
        "A newer version saved the data on this phone. Update the app to open it. It hasn't been touched.",
};

const UNREADABLE_DATA_TEXT = {
    icon: 'file-tray-outline',
    title: "Can't open your saved data",
    message:
        "Chalkbell couldn't read this phone's storage, so it has left your data as it is. Try again, or restart your phone.",
};

const StorageErrorScreen = ({ error, onRetry }) => {
    const [isRetrying, setIsRetrying] = useState(false);
    const retryLaunch = async () => {
        setIsRetrying(true);
        await onRetry();
        setIsRetrying(false);
    };
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState
                tone="warning"
                action={{ label: 'Try again', onPress: retryLaunch, isLoading: isRetrying }}
                {...(error instanceof NewerStorageVersionError
                    ? NEWER_DATA_TEXT
                    : UNREADABLE_DATA_TEXT)}
            />
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: 24 },
});

export default StorageErrorScreen;
