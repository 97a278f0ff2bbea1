import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import Row from '../../../components/Row.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useChallengeEntryToggle } from '../../../src/hooks/challenges.js';
import { selectIsOffline } from '../../../src/store/status.js';

const ChallengeActions = ({ challenge, status }) => {
    const navigation = useNavigation();
    const toaster = useToaster();
    const isOffline = useSelector(selectIsOffline);
    const entryToggle = useChallengeEntryToggle();
    const entryLabel = challenge.joined ? 'Leave' : 'Join';
    const toggleEntry = () =>
        entryToggle.mutateAsync(challenge).catch((error) => toaster.showError(error.message));

    return (
        <Row isWrapping>
            {status !== 'past' && (
                <Button
                    label={entryLabel}
                    aria-label={`${entryLabel} ${challenge.title}`}
                    variant={challenge.joined ? 'tinted' : 'filled'}
                    tone={challenge.joined ? 'text' : 'brand'}
                    isCompact
                    isLoading={entryToggle.isPending}
                    disabled={isOffline}
                    onPress={toggleEntry}
                    style={styles.button}
                />
            )}
            {status !== 'upcoming' && (
                <Button
                    label="Ranking"
                    aria-label={`Ranking for ${challenge.title}`}
                    variant="tinted"
                    tone="accent"
                    isCompact
                    onPress={() =>
                        navigation.setParams({ segment: 'leaderboard', challengeId: challenge.id })
                    }
                    style={styles.button}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ChallengeActions;
