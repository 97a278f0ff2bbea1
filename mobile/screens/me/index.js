import { ROUTES } from '../../navigation/routes.js';
import ChangePasswordScreen from './ChangePasswordScreen.js';
import CreditsScreen from './CreditsScreen.js';
import DeleteAccountScreen from './deletion/DeleteAccountScreen.js';
import EditProfileScreen from './EditProfileScreen.js';
import ExportScreen from './export/ExportScreen.js';
import PrivacyScreen from './PrivacyScreen.js';
import EditTargetsScreen from './targets/EditTargetsScreen.js';
import TargetsScreen from './targets/TargetsScreen.js';

export const ME_SCREENS = [
    { name: ROUTES.editProfile, component: EditProfileScreen },
    { name: ROUTES.targets, component: TargetsScreen },
    { name: ROUTES.editTargets, component: EditTargetsScreen },
    { name: ROUTES.changePassword, component: ChangePasswordScreen },
    { name: ROUTES.privacy, component: PrivacyScreen },
    { name: ROUTES.credits, component: CreditsScreen },
    { name: ROUTES.exportData, component: ExportScreen },
    { name: ROUTES.deleteAccount, component: DeleteAccountScreen },
];
