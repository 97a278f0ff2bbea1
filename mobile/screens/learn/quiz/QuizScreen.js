import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { quizFinished } from '../../../src/store/quizAttempts.js';
import QuizQuestions from './QuizQuestions.js';
import QuizResult from './QuizResult.js';

/** The `lesson` param is `{ id, title, revision, quiz }`. */
const QuizScreen = ({ route }) => {
    const { lesson } = route.params;
    const dispatch = useDispatch();
    const [finalAnswers, setFinalAnswers] = useState(null);

    const finishQuiz = (answers) => {
        dispatch(quizFinished({ lesson, answers, completedAt: new Date().toISOString() }));
        setFinalAnswers(answers);
    };

    return finalAnswers ? (
        <QuizResult lesson={lesson} answers={finalAnswers} onRetake={() => setFinalAnswers(null)} />
    ) : (
        <QuizQuestions quiz={lesson.quiz} onFinish={finishQuiz} />
    );
};

export default QuizScreen;
