import { saveRecord } from '../../../mobile/src/store/logs/actions.js';
import { selectRecord } from '../../../mobile/src/store/logs/selectors.js';
import { accountReceived } from '../../../mobile/src/store/account.js';
import { openMemberStore } from '../../../mobile/src/store/memberStore.js';
import { finishSession, startSession } from '../../../mobile/src/store/training/actions.js';
import { draftActions } from '../../../mobile/src/store/training/draftSlice.js';
import { createFakeServices } from '../../support/fakeServices.js';
import { createSessionChange } from '../../support/syncChanges.js';

const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

/** Acts on the sets of a draft's first exercise, by index. */
export const createDraftDriver = (getDraft, dispatch) => {
    const getSets = () => getDraft().exercises[0].sets;
    const getKeys = (index) => ({
        exerciseKey: getDraft().exercises[0].key,
        setKey: getSets()[index].key,
    });
    const typeWeight = (index, text) =>
        dispatch(draftActions.weightTyped({ ...getKeys(index), text }));
    return {
        getKeys,
        getSets,
        getWeights: () => getSets().map(({ weightKg }) => weightKg),
        /** Sends each keystroke, as typing over a selected value does. */
        typeWeight: (index, text) =>
            [...text].forEach((_, end) => typeWeight(index, text.slice(0, end + 1))),
        typeAmount: (index, text) =>
            dispatch(draftActions.amountTyped({ ...getKeys(index), text })),
        tickSet: (index, restSeconds) => {
            const tickedAt = new Date().toISOString();
            dispatch(draftActions.setTicked({ ...getKeys(index), tickedAt, restSeconds }));
        },
    };
};

/** A member's real store on `storage`, with no server. It closes when the test ends. */
export const openTrainingStore = async (testContext, storage = createFakeServices().storage) => {
    const { store, flush, close } = await openMemberStore(storage);
    testContext.after(close);
    const { dispatch, getState } = store;
    dispatch(accountReceived({ user: { id: MEMBER_ID }, club: null, targets: null }));
    return {
        storage,
        store,
        flush,
        dispatch,
        getState,
        ...createDraftDriver(() => getState().activeSession, dispatch),
        startExercise: (exerciseId, defaultSets) =>
            dispatch(startSession({ items: [{ exerciseId, defaultSets }] })),
        finishAndRead: () => {
            const sessionId = dispatch(finishSession(new Date().toISOString()));
            return selectRecord(getState(), 'session', sessionId);
        },
        /** Saves a past Bench Press session with ten reps at each of `weightsKg`, and returns its id. */
        saveBenchPress: (date, weightsKg) => {
            const sets = weightsKg.map((weightKg) => ({ reps: 10, weightKg, done: true }));
            const { data } = createSessionChange({
                date,
                exercises: [{ exerciseId: 'bench-press', sets }],
            });
            return dispatch(saveRecord('session', data));
        },
    };
};
