import ContentEditor from '../content/ContentEditor.js';
import { LESSON_TYPE } from './lessonType.js';

const LessonEditorScreen = ({ route: { params } }) => (
    <ContentEditor key={params.id} contentType={LESSON_TYPE} id={params.id} />
);

export default LessonEditorScreen;
