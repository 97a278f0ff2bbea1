import { useSelector } from 'react-redux';
import GroupedRow from '../../components/GroupedRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { useExportSummaryQuery } from '../../src/hooks/dataExport.js';
import { useSignOutPrompt } from '../../src/hooks/useSignOutPrompt.js';
import { selectUser } from '../../src/store/account.js';
import Disclaimer from '../shared/Disclaimer.js';
import SyncStatusRow from '../shared/sync/SyncStatusRow.js';
import ProfileHero from './ProfileHero.js';
import AccountSwitchRow from './settings/AccountSwitchRow.js';
import DisplaySettings from './settings/DisplaySettings.js';
import NotificationSettings from './settings/NotificationSettings.js';
import TrainingSettings from './settings/TrainingSettings.js';

const MeScreen = ({ navigation }) => {
    const { email } = useSelector(selectUser);
    const promptSignOut = useSignOutPrompt();
    // Caches the member's club and lesson records for an export made offline.
    useExportSummaryQuery();

    return (
        <Screen title="Me" isTab>
            <ProfileHero />
            <TrainingSettings />
            <RowGroup label="Your data">
                <SyncStatusRow />
                <GroupedRow
                    icon="download-outline"
                    title="Export my data"
                    onPress={() => navigation.navigate(ROUTES.exportData)}
                />
                <AccountSwitchRow
                    field="leaderboardOptOut"
                    icon="eye-off-outline"
                    tone="accent"
                    title="Hide me from leaderboards"
                    subtitle="Challenge rankings too"
                />
                <GroupedRow
                    icon="lock-closed-outline"
                    tone="success"
                    title="Who sees what"
                    onPress={() => navigation.navigate(ROUTES.privacy)}
                />
            </RowGroup>
            <NotificationSettings />
            <DisplaySettings />
            <RowGroup label="Account">
                <GroupedRow icon="mail-outline" title="Email" subtitle={email} />
                <GroupedRow
                    icon="key-outline"
                    title="Change password"
                    onPress={() => navigation.navigate(ROUTES.changePassword)}
                />
                <GroupedRow icon="log-out-outline" title="Sign out" onPress={promptSignOut} />
                <GroupedRow
                    icon="trash-outline"
                    tone="danger"
                    title="Delete account"
                    onPress={() => navigation.navigate(ROUTES.deleteAccount)}
                />
            </RowGroup>
            <Disclaimer />
            <RowGroup>
                <GroupedRow
                    icon="heart-outline"
                    title="Credits"
                    onPress={() => navigation.navigate(ROUTES.credits)}
                />
            </RowGroup>
        </Screen>
    );
};

export default MeScreen;
