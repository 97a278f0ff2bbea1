import { ROUTES } from '../../navigation/routes.js';
import AdminToolsScreen from './AdminToolsScreen.js';
import { withAdminGuard } from './withAdminGuard.js';

const UNGUARDED_SCREENS = [
    // Each of these is wrapped by withAdminGuard below.
    { name: ROUTES.adminTools, component: AdminToolsScreen },
];

export const ADMIN_SCREENS = UNGUARDED_SCREENS.map((screen) => ({
    ...screen,
    component: withAdminGuard(screen.component),
}));
