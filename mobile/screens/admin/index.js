import { ROUTES } from '../../navigation/routes.js';
import ChallengeEditorScreen from './activities/ChallengeEditorScreen.js';
import EventEditorScreen from './activities/EventEditorScreen.js';
import ManageChallengesScreen from './activities/ManageChallengesScreen.js';
import ManageEventsScreen from './activities/ManageEventsScreen.js';
import AdminToolsScreen from './AdminToolsScreen.js';
import AnnouncementEditorScreen from './AnnouncementEditorScreen.js';
import ReportQueueScreen from './reports/ReportQueueScreen.js';
import LessonEditorScreen from './lessons/LessonEditorScreen.js';
import ManageLessonsScreen from './lessons/ManageLessonsScreen.js';
import ManagePicksScreen from './picks/ManagePicksScreen.js';
import PickEditorScreen from './picks/PickEditorScreen.js';
import { withAdminGuard } from './withAdminGuard.js';

const UNGUARDED_SCREENS = [
    { name: ROUTES.announcementEditor, component: AnnouncementEditorScreen },
    { name: ROUTES.reportQueue, component: ReportQueueScreen },
    { name: ROUTES.adminTools, component: AdminToolsScreen },
    { name: ROUTES.manageChallenges, component: ManageChallengesScreen },
    { name: ROUTES.challengeEditor, component: ChallengeEditorScreen },
    { name: ROUTES.manageEvents, component: ManageEventsScreen },
    { name: ROUTES.eventEditor, component: EventEditorScreen },
    { name: ROUTES.manageLessons, component: ManageLessonsScreen },
    { name: ROUTES.lessonEditor, component: LessonEditorScreen },
    { name: ROUTES.managePicks, component: ManagePicksScreen },
    { name: ROUTES.pickEditor, component: PickEditorScreen },
];

export const ADMIN_SCREENS = UNGUARDED_SCREENS.map((screen) => ({
    ...screen,
    component: withAdminGuard(screen.component),
}));
