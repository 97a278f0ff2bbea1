import ContentList from '../content/ContentList.js';
import { PICK_TYPE } from './pickType.js';

const ManagePicksScreen = () => <ContentList contentType={PICK_TYPE} />;

export default ManagePicksScreen;
