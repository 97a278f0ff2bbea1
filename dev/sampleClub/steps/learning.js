import { FOUNDER_USERNAME } from '../members.js';

// Indexes into the built-in lessons. Each member completes a prefix of this list.
const COMPLETED_LESSON_INDEXES = [0, 1, 8, 2, 10];

const BLANK_QUESTION = { question: '', options: ['', '', ''], correctIndex: null };

const DRAFT_LESSON = {
    id: '5f0c1a52-7d3e-4b86-9a41-2c6e8b7d9f10',
    title: 'Finding your way round our weights room',
    topic: 'Training',
    body: 'Sign in at the door, then leave your bag on the shelves.\n\n## Where things live\n\n- **Dumbbells** go back on the rack, lightest at the top.\n- **Mats** hang by the window.',
    quiz: [
        {
            question: 'Where does your bag go?',
            options: ['Beside your bench', 'On the shelves', 'Behind the door'],
            correctIndex: 1,
            explanation: 'A bag on the floor is easy to trip over.',
        },
        BLANK_QUESTION,
        BLANK_QUESTION,
    ],
    published: false,
};

const buildAnswers = (quiz, wrongCount) =>
    quiz.map(({ options, correctIndex }, index) =>
        index < wrongCount ? (correctIndex + 1) % options.length : correctIndex,
    );

export const seedLearning = async ({ getMember, getAllMembers }) => {
    const founder = await getMember(FOUNDER_USERNAME);
    const { items: lessons } = await founder.api.get('/lessons');
    for (const [memberIndex, { api }] of (await getAllMembers()).entries()) {
        const lessonCount = COMPLETED_LESSON_INDEXES.length - (memberIndex % 3);
        for (const lessonIndex of COMPLETED_LESSON_INDEXES.slice(0, lessonCount)) {
            const { id, quiz } = lessons[lessonIndex];
            const answers = buildAnswers(quiz, (memberIndex + lessonIndex) % 2);
            await api.post(`/lessons/${id}/attempts`, { answers });
        }
    }
    await founder.api.post('/lessons', DRAFT_LESSON);
};
