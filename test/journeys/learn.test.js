import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLesson, buildQuestion, buildQuiz } from '../support/learningFixtures.js';
import {
    fillField,
    getButton,
    getField,
    getText,
    tapButton,
    tapRadio,
    tapTab,
    waitForText,
    waitForTextRemoval,
} from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import {
    answerQuiz,
    completeLesson,
    fillQuestion,
    getItemRow,
    getQuestionCard,
} from './support/learning.js';

const journey = setUpJourney();

const FIRST_LESSON = 'Your first session';
const THREE_CORRECT_ANSWERS = [1, 2, 0, 0];

const openLearnTab = async (options) => {
    const phone = await journey.openSignedInPhone(options);
    await phone.openTab('Learn');
    return phone;
};

const openLearnTabAsMember = (admin, options) =>
    openLearnTab({ inviteCode: admin.club.inviteCode, ...options });

const listItems = async ({ api }, path = '/lessons') => (await api.get(path)).items;

const getSavedScore = async (member) => {
    const [{ progress }] = await listItems(member);
    return `${progress.score}/${progress.total}`;
};

test('acceptance check 10: 3 of 4 is saved and the lesson is marked complete', async () => {
    const { page, member } = await openLearnTabAsMember(await journey.createMember());
    await completeLesson(page, FIRST_LESSON, THREE_CORRECT_ANSWERS);
    await waitForText(page, '3/4');
    await waitForText(page, 'Score saved');
    await tapButton(page, 'Done');

    await getItemRow(page, FIRST_LESSON).getByText('Complete · 3/4').waitFor();
    await waitForText(page, '1 of 6 done');
    assert.equal(await getSavedScore(member), '3/4');
});

test('a worse retake keeps the best score, and leads on to the next lesson', async () => {
    const { page } = await openLearnTab();
    await completeLesson(page, FIRST_LESSON, THREE_CORRECT_ANSWERS);
    await tapButton(page, 'Try again');
    await answerQuiz(page, [0, 0, 0, 0]);
    await waitForText(page, 'Your best is still 3/4');

    await getItemRow(page, 'A warm-up that works').tap();
    await waitForText(page, 'Step 1: get warm');
});

test('an admin writes and publishes a lesson that a member then completes', async () => {
    const { page, member: admin } = await journey.openSignedInPhone();
    await tapTab(page, 'Club');
    await tapButton(page, 'Admin tools');
    await getItemRow(page, 'Lessons').tap();
    await tapButton(page, 'New lesson');
    await fillField(page, 'Title', 'Stretching');
    await tapRadio(page, 'Recovery');
    await tapButton(page, 'Publish');
    await waitForText(page, "Lesson text can't be empty.");
    await getField(page, 'Lesson text').and(page.locator(':focus')).waitFor();
    await getQuestionCard(page, 3).getByText('Tick the right answer.').waitFor();

    await fillField(page, 'Lesson text', '## Go gently\n\nHold for **20 seconds**.');
    for (const [index, question] of buildQuiz([0, 2, 1]).entries()) {
        await fillQuestion(page, index + 1, question);
    }
    await waitForTextRemoval(page, 'Tick the right answer.');
    await tapButton(page, 'Preview');
    await page.getByRole('heading', { name: 'Go gently' }).waitFor();
    await tapButton(page, 'Publish');
    await waitForText(page, 'Lesson published');

    const memberPhone = await openLearnTabAsMember(admin, { height: 1400 });
    await completeLesson(memberPhone.page, 'Stretching', [0, 2, 1]);
    await waitForText(memberPhone.page, '3/3');
    await waitForText(memberPhone.page, 'Score saved');
});

test('the quiz builder saves added, removed and moved parts', async () => {
    const admin = await journey.createMember();
    const { quiz } = await admin.api.post(
        '/lessons',
        buildLesson({ quiz: buildQuiz([2, 0, 1]), published: false }),
    );
    const { page } = await openLearnTab({ member: admin });
    await tapButton(page, 'Manage lessons');
    await getItemRow(page, 'Stretching').tap();
    await tapButton(getQuestionCard(page, 1), 'Remove answer A');
    await tapButton(getQuestionCard(page, 2), 'Add answer');
    await fillField(getQuestionCard(page, 2), 'Answer D', 'Never');
    await tapButton(page, 'Add question');
    const addedQuestion = buildQuestion({ question: 'How long?', explanation: '' });
    await fillQuestion(page, 4, addedQuestion);
    await tapButton(page, 'Question 1 options');
    await tapButton(page, 'Remove question');
    await tapButton(page, 'Undo');
    await tapButton(page, 'Question 3 options');
    await tapButton(page, 'Remove question');
    await tapButton(page, 'Question 3 options');
    await tapButton(page, 'Move up');
    await tapButton(page, 'Save draft');
    await waitForText(page, 'Draft saved');

    assert.deepEqual((await listItems(admin)).at(-1).quiz, [
        { ...quiz[0], options: quiz[0].options.slice(1), correctIndex: 1 },
        addedQuestion,
        { ...quiz[1], options: [...quiz[1].options, 'Never'] },
    ]);
    await getItemRow(page, 'Stretching').waitFor();
    assert.equal(await page.getByText('Unsaved changes').count(), 0);
});

test('publishing from the preview focuses a question that has no right answer', async () => {
    const admin = await journey.createMember();
    await admin.api.post(
        '/lessons',
        buildLesson({ quiz: buildQuiz([0, 0, null]), published: false }),
    );
    const { page } = await openLearnTab({ member: admin });
    await tapButton(page, 'Manage lessons');
    await getItemRow(page, 'Stretching').tap();
    await tapButton(page, 'Preview');
    await tapButton(page, 'Publish');

    await waitForText(page, 'Tick the right answer.');
    await getQuestionCard(page, 3).locator(':focus').waitFor();
});

test('a quiz finished offline survives a restart and an edit, and is saved on reconnect', async () => {
    const admin = await journey.createMember();
    const phone = await openLearnTabAsMember(admin);
    const { page, member } = phone;
    await getItemRow(page, FIRST_LESSON).waitFor();
    await phone.goOffline();
    await completeLesson(page, FIRST_LESSON, THREE_CORRECT_ANSWERS);
    await tapButton(page, 'Done');
    await phone.relaunch();
    await phone.openTab('Learn');
    await getItemRow(page, FIRST_LESSON).getByText('Pending').waitFor();

    const [lesson] = await listItems(admin);
    await admin.api.put(`/lessons/${lesson.id}`, { ...lesson, quiz: buildQuiz([2, 1, 1, 1]) });
    await phone.goOnline();
    await waitForTextRemoval(page, 'Pending');
    await waitForText(page, 'Complete · 3/4');
    assert.equal(await getSavedScore(member), '3/4');
});

test("an editor's text survives the app being killed", async () => {
    const phone = await openLearnTab();
    const { page } = phone;
    await tapButton(page, 'Manage lessons');
    await tapButton(page, 'New lesson');
    await fillField(page, 'Lesson text', 'Half a thought');
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');
    await phone.relaunch();
    await phone.openTab('Learn');
    await tapButton(page, 'Manage lessons');
    await getItemRow(page, 'Untitled lesson').tap();

    assert.equal(await getField(page, 'Lesson text').inputValue(), 'Half a thought');
});

test('publishing is disabled while offline', async () => {
    const phone = await openLearnTab();
    const { page } = phone;
    await tapButton(page, 'Manage lessons');
    await tapButton(page, 'New lesson');
    await phone.goOffline();
    await waitForText(page, 'Offline');

    assert.equal(await getButton(page, 'Publish').isDisabled(), true);
});

test('a lesson loads no image, runs no HTML and links only to https', async () => {
    const admin = await journey.createMember();
    const [lesson] = await listItems(admin);
    const html = '<img src="/probe.png" onerror="console.error(1)">';
    const body = `![A squat](/probe.png)\n\n${html}\n\n[plain](http://a.example) [secure](https://b.example)`;
    await admin.api.put(`/lessons/${lesson.id}`, { ...lesson, body });
    const { page } = await openLearnTab({ member: admin });
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await getItemRow(page, FIRST_LESSON).tap();
    await waitForText(page, html);

    assert.deepEqual(await page.getByRole('link').allTextContents(), ['secure']);
    await page.getByRole('link').tap();
    await waitForText(page, 'via b.example');
    assert.deepEqual(
        requestedUrls.filter((url) => url.includes('probe')),
        [],
    );
});

test('a pick needs an https link, and opens it in the in-app browser', async () => {
    const { page } = await openLearnTab();
    await tapTab(page, 'Club picks');
    await tapButton(page, 'Manage club picks');
    await tapButton(page, 'New pick');
    await fillField(page, 'Title', 'Rest days');
    await fillField(page, 'Summary', 'What was found: Rest helps.');
    await fillField(page, 'Link to the paper', 'http://journal.example/rest');
    await tapButton(page, 'Publish');
    await waitForText(page, 'Enter a full link that starts with https://');
    await fillField(page, 'Link to the paper', 'https://www.journal.example/rest');
    await tapButton(page, 'Publish');
    await getItemRow(page, 'Rest days').waitFor();
    await tapButton(page, 'Back');

    await tapButton(getText(page, 'journal.example').locator('..'), 'Read paper');
    await waitForText(page, 'https://www.journal.example/rest');
    await tapButton(page, 'Close');
    await waitForText(page, 'Rest helps.');
});
