import ContentList from '../content/ContentList.js';
import { LESSON_TYPE } from './lessonType.js';

const ManageLessonsScreen = () => <ContentList contentType={LESSON_TYPE} />;

export default ManageLessonsScreen;
