import { StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import Screen from '../../../components/Screen.js';
import { useAccountQuery } from '../../../src/hooks/account.js';
import { useSignOutPrompt } from '../../../src/hooks/useSignOutPrompt.js';
import QueryBoundary from '../../shared/QueryBoundary.js';

/** Shown after sign-in, until the account has been fetched once. */
const AccountStep = () => {
    const accountQuery = useAccountQuery();
    const promptSignOut = useSignOutPrompt();
    return (
        <Screen contentStyle={styles.content}>
            <QueryBoundary query={accountQuery} loadingLabel="Getting your account…">
                {() => null}
            </QueryBoundary>
            {accountQuery.isError && (
                <Button label="Sign out" variant="plain" onPress={promptSignOut} />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });

export default AccountStep;
