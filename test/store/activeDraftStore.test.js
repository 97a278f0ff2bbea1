import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishSession } from '../../mobile/src/store/training/actions.js';
import { createActiveDraftStore } from '../../mobile/src/store/training/activeDraftStore.js';
import { createDraftDriver, openTrainingStore } from './support/trainingStore.js';

const openActiveDraft = async (t) => {
    const training = await openTrainingStore(t);
    training.startExercise('bench-press', 2);
    await training.flush();
    const draftStore = createActiveDraftStore(training.store);
    const draft = createDraftDriver(draftStore.getState, draftStore.dispatch);
    return { training, draftStore, draft };
};

test("an edit notifies the draft store's listeners synchronously", async (t) => {
    const { draftStore, draft } = await openActiveDraft(t);
    const listener = t.mock.fn();
    draftStore.subscribe(listener);
    draft.typeAmount(0, '8');
    assert.equal(listener.mock.callCount(), 1);
});

test("an edit notifies the member store's listeners asynchronously", async (t) => {
    const { training, draft } = await openActiveDraft(t);
    const listener = t.mock.fn();
    training.store.subscribe(listener);
    draft.typeAmount(0, '8');
    assert.equal(listener.mock.callCount(), 0);
    await new Promise((resolve) => training.store.subscribe(resolve));
    assert.equal(listener.mock.callCount(), 1);
});

test("a change made through the member store notifies the draft store's listeners", async (t) => {
    const { training, draftStore } = await openActiveDraft(t);
    const listener = t.mock.fn();
    draftStore.subscribe(listener);
    training.typeAmount(0, '8');
    assert.equal(listener.mock.callCount(), 1);
});

test("a flush stores an edit before the member store's listeners have run", async (t) => {
    const { training, draft } = await openActiveDraft(t);
    draft.typeAmount(0, '8');
    await training.flush();
    const reopened = await openTrainingStore(t, training.storage);
    assert.equal(reopened.getSets()[0].amount, 8);
});

test('after Finish, the draft store keeps its last draft and ignores edits', async (t) => {
    const { training, draft } = await openActiveDraft(t);
    draft.typeAmount(0, '8');
    draft.tickSet(0);
    training.dispatch(finishSession(new Date().toISOString()));
    draft.typeAmount(0, '9');
    assert.equal(draft.getSets()[0].amount, 8);
});
