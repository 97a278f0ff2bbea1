import ContentEditor from '../content/ContentEditor.js';
import { PICK_TYPE } from './pickType.js';

const PickEditorScreen = ({ route: { params } }) => (
    <ContentEditor key={params.id} contentType={PICK_TYPE} id={params.id} />
);

export default PickEditorScreen;
