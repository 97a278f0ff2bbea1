import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppRuntime } from '../../mobile/src/runtime/appRuntime.js';
import { buildLesson, buildPick } from '../support/learningFixtures.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const waitForStoredRow = ({ storage }, keyPart) =>
    waitFor(() => expect([...storage.rows.keys()].join()).toContain(keyPart));

/** Launches with a three-question lesson first in the list, and opens its quiz. */
const startQuiz = async (admin) => {
    const [{ id }] = (await admin.api.get('/lessons')).items;
    const body = '## A\n\n1. B\n\n> C\n\n| D |\n| - |\n| E |\n\n```\nF\n```\n\n---';
    await admin.api.put(`/lessons/${id}`, buildLesson({ topic: 'Training', body }));
    const { services } = await app.launchSignedIn(admin);
    await pressControl('tab', 'Learn');
    await pressButton('Start learning');
    await pressButton('Start quick check');
    return { services, lessonId: id };
};

const answerQuestions = async () => {
    for (let questionIndex = 0; questionIndex < 2; questionIndex += 1) {
        await pressControl('radio', 'When you are warm');
        await pressButton('Next');
    }
    await pressControl('radio', 'When you are warm');
};

const finishQuiz = async () => {
    await answerQuestions();
    await pressButton('Finish');
};

const openPickList = async (admin) => {
    await app.launchSignedIn(admin);
    await pressControl('tab', 'Learn');
    await pressControl('tab', 'Club picks');
    await pressButton('Manage club picks');
};

test('lessons and picks can be read offline without the tab having been opened', async () => {
    const { services } = await app.launchSignedIn();
    await waitForStoredRow(services, 'lessons');
    await waitForStoredRow(services, 'picks');
    await app.quit();
    app.server.faults.dropRequests();
    app.launch(services);

    await pressControl('tab', 'Learn');
    await pressButton('Start learning');
    expect(await screen.findByText('Before you go')).toBeOnTheScreen();
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    await pressButton('Back');
    await pressControl('tab', 'Club picks');
    await pressButton(/^Is strength training safe/);
    expect(await screen.findByText("What it doesn't show")).toBeOnTheScreen();
});

test('Done is disabled right after Finish, so a double tap keeps the result open', async () => {
    await startQuiz(await app.createMember());
    await answerQuestions();
    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    const doneButton = screen.getByRole('button', { name: 'Done' });
    expect(doneButton).toBeDisabled();
    await waitFor(() => expect(doneButton).toBeEnabled());
});

test('a pending score survives signing out', async () => {
    const admin = await app.createMember();
    const { services, lessonId } = await startQuiz(admin);
    app.server.faults.dropRequests();
    await finishQuiz();
    await screen.findByText('Pending');
    await app.quit();

    const runtime = createAppRuntime(services);
    await runtime.launch();
    await runtime.signOut();
    await runtime.signIn(admin);
    await runtime.close();
    app.server.faults.dropRequests({ path: '/auth/sign-out' });
    app.launch(services);

    await waitFor(() =>
        expect(app.server.tables.lessonProgress).toContainEqual(
            expect.objectContaining({ lessonId, score: 3 }),
        ),
    );
});

test('a member is told when a deleted lesson means that their score is not saved', async () => {
    const admin = await app.createMember();
    const { lessonId } = await startQuiz(admin);
    await admin.api.delete(`/lessons/${lessonId}`);
    await finishQuiz();

    expect(await screen.findByText(/so your score wasn't saved/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the in-app browser shows loading, then failure with a retry', async () => {
    const { services } = await app.launchSignedIn();
    await pressControl('tab', 'Learn');
    await pressControl('tab', 'Club picks');
    await pressButton(/^Is strength training safe/);
    await pressButton('Read paper');
    const getPageProps = () => screen.UNSAFE_getByType(services.WebPage).props;

    await screen.findByText('Loading the page…');
    act(() => getPageProps().onError());
    await pressButton('Try again');
    await screen.findByText('Loading the page…');
    act(() => getPageProps().onLoadEnd());
    expect(screen.queryByText('Loading the page…')).toBeNull();
});

test('saving again after a lost response creates one lesson', async () => {
    await app.launchSignedIn();
    await pressControl('tab', 'Learn');
    await pressButton('Manage lessons');
    await screen.findAllByText('Published');
    await pressButton('New lesson');
    await typeText('Title', 'Skipping');
    await pressButton('Preview');
    app.server.faults.dropResponses({ path: '/lessons' });
    await pressButton('Save draft');
    await screen.findByText(/Can't reach Chalkbell/);
    app.server.faults.clear();
    await pressButton('Save draft');
    await screen.findByText('Draft saved');

    expect(app.server.tables.lessons.filter(({ title }) => title === 'Skipping')).toHaveLength(1);
});

test("an admin is asked before overwriting another admin's edit", async () => {
    const admin = await app.createMember();
    const pick = await admin.api.post('/picks', buildPick());
    await openPickList(admin);
    await pressButton(/^Rest days/);
    await typeText('Title', 'My title');
    await admin.api.put(`/picks/${pick.id}`, { ...pick, title: 'Their title' });
    await pressButton('Unpublish');
    await pressButton('Save my version');
    await screen.findByText('Pick unpublished');

    expect((await admin.api.get('/picks')).items[0]).toMatchObject({
        title: 'My title',
        published: false,
    });
});

test('an admin deletes a pick', async () => {
    const admin = await app.createMember();
    await openPickList(admin);
    await pressButton(/^Is strength training safe/);
    await pressButton('Delete pick');
    await pressButton('Delete for everyone');
    await screen.findByText('Pick deleted');

    expect((await admin.api.get('/picks')).items).toHaveLength(7);
});
