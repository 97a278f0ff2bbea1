import {
    fillField,
    getButton,
    tapButton,
    tapTab,
    waitForText,
} from '../../journeys/support/controls.js';
import {
    answerQuiz,
    completeLesson,
    getItemRow,
    getQuestionCard,
} from '../../journeys/support/learning.js';

const MARKDOWN_SAMPLE = `Hold each stretch for *about* **20 seconds**. See [the paper](https://journal.example).

> Stretch to a gentle pull, never to pain.

| Stretch | Seconds |
| --- | --- |
| Calf | 20 |

- Legs
  1. Calves
  2. Hamstrings`;

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

const playMemberScreens = async (phone, capture) => {
    const { page } = phone;
    await getItemRow(page, 'Your first session').waitFor();
    await capture(phone, 'lessons');
    await tapButton(page, 'Start learning');
    await capture(phone, 'reader');
    await scrollToTop(getButton(page, 'Start quick check'));
    await capture(phone, 'reader-end');
    await tapButton(page, 'Start quick check');
    await page.getByRole('radio').nth(1).tap();
    await capture(phone, 'question');
    await answerQuiz(page, [0, 2, 0, 3]);
    await waitForText(page, 'Score saved');
    await capture(phone, 'result');
    await tapButton(page, 'Done');

    await phone.goOffline();
    await completeLesson(page, 'A warm-up that works', [0, 1, 2]);
    await tapButton(page, 'Done');
    await capture(phone, 'lessons-offline');
    await phone.goOnline();

    await tapTab(page, 'Club picks');
    await capture(phone, 'picks');
    await getItemRow(page, 'Is strength training safe').tap();
    await capture(phone, 'pick');
    await tapButton(page, 'Read paper');
    await capture(phone, 'browser');
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
};

const playAdminScreens = async (phone, capture) => {
    const { page } = phone;
    await tapButton(page, 'Manage club picks');
    await capture(phone, 'admin-picks');
    await tapButton(page, 'New pick');
    await tapButton(page, 'Start with headings');
    await tapButton(page, 'Publish');
    await capture(phone, 'admin-pick-editor');
    await tapButton(page, 'Back');
    await capture(phone, 'admin-leave');
    await tapButton(page, 'Discard changes');
    await tapButton(page, 'Back');

    await tapTab(page, 'Lessons');
    await tapButton(page, 'Manage lessons');
    await getItemRow(page, 'Your first session').tap();
    await capture(phone, 'admin-lesson-editor');
    await scrollToTop(getQuestionCard(page, 1));
    await capture(phone, 'admin-quiz-builder');
    await fillField(page, 'Lesson text', MARKDOWN_SAMPLE);
    await tapButton(page, 'Preview');
    await capture(phone, 'admin-preview');
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep for later');
    await capture(phone, 'admin-lessons');
};

const playEmptyScreens = async (phone, capture) => {
    const { page, member } = phone;
    for (const path of ['/lessons', '/picks']) {
        for (const { id } of (await member.api.get(path)).items) {
            await member.api.delete(`${path}/${id}`);
        }
    }
    await tapButton(page, 'Back');
    await waitForText(page, 'No lessons yet');
    await capture(phone, 'lessons-empty');
    await tapTab(page, 'Club picks');
    await waitForText(page, 'No club picks yet');
    await capture(phone, 'picks-empty');
};

const playLearnScene = async ({ openSignedInPhone, capture }) => {
    const phone = await openSignedInPhone();
    await phone.openTab('Learn');
    await playMemberScreens(phone, capture);
    await playAdminScreens(phone, capture);
    await playEmptyScreens(phone, capture);
};

export default playLearnScene;
