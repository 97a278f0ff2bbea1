import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import Column from '../../../components/Column.js';
import TextField from '../../../components/TextField.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { useDraftSelector, useDraftStore } from './draftStore.js';

const SessionTextFields = () => {
    const { dispatch } = useDraftStore();
    const name = useDraftSelector((draft) => draft.name);
    const note = useDraftSelector((draft) => draft.note);
    return (
        <Column gap={12}>
            <TextField
                label="Session name"
                placeholder="Optional"
                icon="pricetag-outline"
                value={name}
                onChange={(text) => dispatch(draftActions.detailsChanged({ name: text }))}
                lengthLimit={RECORD_LIMITS.nameLength.max}
            />
            <TextField
                label="Session note"
                placeholder="How did it go?"
                multiline
                value={note}
                onChange={(text) => dispatch(draftActions.detailsChanged({ note: text }))}
                lengthLimit={RECORD_LIMITS.noteLength.max}
            />
        </Column>
    );
};

export default SessionTextFields;
