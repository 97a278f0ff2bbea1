import { parseHttpsUrl } from '../../../../common/rules/httpsLinks.js';
import { pickSchema } from '../../../../common/rules/learningSchemas.js';
import { ROUTES } from '../../../navigation/routes.js';
import PickArticle from '../../learn/picks/PickArticle.js';
import PickFields from './PickFields.js';

/** What the shared list and editor need to know about picks. */
export const PICK_TYPE = {
    collection: 'picks',
    noun: 'pick',
    listTitle: 'Manage club picks',
    icon: 'flask-outline',
    editorRoute: ROUTES.pickEditor,
    getRowProps: ({ paperUrl }) => ({
        icon: 'flask',
        tone: 'accent',
        detail: parseHttpsUrl(paperUrl)?.host,
    }),
    schema: pickSchema,
    blankValues: { title: '', paperUrl: '', summary: '' },
    Fields: PickFields,
    Preview: ({ values }) => <PickArticle pick={values} />,
    deletionMessage: "It goes for everyone and can't be brought back.",
};
