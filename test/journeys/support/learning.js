import { fillField, tapButton, tapRadio } from './controls.js';

/** The row or card whose text starts with `title`. */
export const getItemRow = (page, title) =>
    page.getByRole('button', { name: new RegExp(`^${title}`) });

export const getQuestionCard = (page, number) =>
    page.getByRole('group', { name: `Question ${number}` });

export const answerQuiz = async (page, answers) => {
    for (const [index, answer] of answers.entries()) {
        await page.getByRole('radio').nth(answer).tap();
        await tapButton(page, index < answers.length - 1 ? 'Next' : 'Finish');
    }
};

/** Starts on the Learn tab and resolves on the result. */
export const completeLesson = async (page, title, answers) => {
    await getItemRow(page, title).tap();
    await tapButton(page, 'Start quick check');
    await answerQuiz(page, answers);
};

export const fillQuestion = async (page, number, { question, options, correctIndex }) => {
    const card = getQuestionCard(page, number);
    await fillField(card, 'Question', question);
    for (const [index, option] of options.entries()) {
        await fillField(card, `Answer ${'ABCDE'[index]}`, option);
    }
    await tapRadio(card, `Answer ${'ABCDE'[correctIndex]} is right`);
};
