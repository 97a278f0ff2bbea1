import Section from '../../../components/Section.js';
import LessonArticle from '../../learn/lessons/LessonArticle.js';
import QuestionReview from '../../learn/quiz/QuestionReview.js';

const hasQuestionText = ({ question }) => question.trim() !== '';

const LessonPreview = ({ values }) => (
    <>
        <LessonArticle lesson={values} />
        {values.quiz.some(hasQuestionText) && (
            <Section title="Quick check">
                {values.quiz.map(
                    (question, index) =>
                        hasQuestionText(question) && (
                            <QuestionReview key={index} number={index + 1} {...question} />
                        ),
                )}
            </Section>
        )}
    </>
);

export default LessonPreview;
