import { ROUTES } from '../../navigation/routes.js';
import PostScreen from './feed/PostScreen.js';
import MembersScreen from './members/MembersScreen.js';
import ReportScreen from './report/ReportScreen.js';
import { withClubGuard } from './withClubGuard.js';

export const CLUB_SCREENS = [
    { name: ROUTES.post, component: PostScreen },
    { name: ROUTES.report, component: ReportScreen },
    { name: ROUTES.members, component: MembersScreen },
].map((screen) => ({ ...screen, component: withClubGuard(screen.component) }));
