export const buildQuestion = (overrides) => ({
    question: 'When is the best time to stretch?',
    options: ['When you are warm', 'When you are cold', 'When it hurts'],
    correctIndex: 0,
    explanation: 'Warm muscles move more easily.',
    ...overrides,
});

/** A quiz with one question for each of `correctIndexes`. */
export const buildQuiz = (correctIndexes) =>
    correctIndexes.map((correctIndex) => buildQuestion({ correctIndex }));

export const buildLesson = (overrides) => ({
    title: 'Stretching',
    topic: 'Recovery',
    body: 'Hold each stretch for **20 seconds**.',
    quiz: buildQuiz([0, 0, 0]),
    published: true,
    ...overrides,
});

export const buildPick = (overrides) => ({
    title: 'Rest days',
    summary: 'What was found: Rest helps.',
    paperUrl: 'https://journal.example/rest',
    published: true,
    ...overrides,
});
