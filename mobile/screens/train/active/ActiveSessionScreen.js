import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Provider as StoreProvider, useStore } from 'react-redux';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Screen from '../../../components/Screen.js';
import { selectRestSeconds } from '../../../src/store/training/selectors.js';
import { DraftStoreContext, useDraftSelector, useDraftStore } from '../editor/draftStore.js';
import SessionEditor from '../editor/SessionEditor.js';
import RestBar from './RestBar.js';
import SessionProgressText from './SessionProgressText.js';
import { useActiveDraftStore } from './useActiveDraftStore.js';
import { useSessionEnding } from './useSessionEnding.js';

const ActiveSession = ({ onMinimize }) => {
    const store = useStore();
    const draftStore = useDraftStore();
    const name = useDraftSelector((draft) => draft.name.trim());
    const { requestFinish, requestDiscard } = useSessionEnding(draftStore);
    const getRestSeconds = useCallback(
        (exerciseId) => selectRestSeconds(store.getState(), exerciseId),
        [store],
    );

    return (
        <Screen
            title={name || 'Session'}
            subtitle={<SessionProgressText isCentered />}
            leading={
                <IconButton icon="chevron-down" label="Minimise session" onPress={onMinimize} />
            }
            trailing={
                <Button label="Finish" isCompact onPress={requestFinish} style={styles.finish} />
            }
            sideWidth={84}
            isScrollable={false}
        >
            <SessionEditor
                getRestSeconds={getRestSeconds}
                footer={
                    <Button
                        label="Discard session"
                        variant="plain"
                        tone="danger"
                        onPress={requestDiscard}
                    />
                }
            />
            <RestBar />
        </Screen>
    );
};

const ActiveSessionScreen = ({ navigation }) => (
    <StoreProvider context={DraftStoreContext} store={useActiveDraftStore()}>
        <ActiveSession onMinimize={() => navigation.goBack()} />
    </StoreProvider>
);

const styles = StyleSheet.create({ finish: { marginRight: 8 } });

export default ActiveSessionScreen;
