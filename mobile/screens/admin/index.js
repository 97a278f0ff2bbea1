import { ROUTES } from '../../navigation/routes.js';
import AdminToolsScreen from './AdminToolsScreen.js';
import AnnouncementEditorScreen from './AnnouncementEditorScreen.js';
import ReportQueueScreen from './reports/ReportQueueScreen.js';
import { withAdminGuard } from './withAdminGuard.js';

const UNGUARDED_SCREENS = [
    { name: ROUTES.announcementEditor, component: AnnouncementEditorScreen },
    { name: ROUTES.reportQueue, component: ReportQueueScreen },
    { name: ROUTES.adminTools, component: AdminToolsScreen },
];

export const ADMIN_SCREENS = UNGUARDED_SCREENS.map((screen) => ({
    ...screen,
    component: withAdminGuard(screen.component),
}));
