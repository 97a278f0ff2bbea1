import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import { selectIsAdmin } from '../../src/store/account.js';

/** Wraps a screen so that it shows "forbidden" as soon as the member is no longer an admin. */
export const withAdminGuard = (AdminScreen) => {
    const GuardedScreen = (screenProps) =>
        useSelector(selectIsAdmin) ? (
            <AdminScreen {...screenProps} />
        ) : (
            <Screen title="Admin tools">
                <EmptyState
                    icon="lock-closed-outline"
                    tone="warning"
                    title="Access forbidden"
                    message="Only club admins can use these tools, and you're not one any more."
                    action={{ label: 'Close', onPress: () => screenProps.navigation.popToTop() }}
                />
            </Screen>
        );
    return GuardedScreen;
};
