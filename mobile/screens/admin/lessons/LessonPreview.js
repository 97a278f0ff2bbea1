import Section from '../../../components/Section.js';
import LessonArticle from '../../learn/lessons/LessonArticle.js';
import QuestionReview from '../../learn/quiz/QuestionReview.js';

const LessonPreview = ({ values }) => (
    <>
        <LessonArticle lesson={values} />
        <Section title="Quick check">
            {values.quiz.map((question, index) => (
                <QuestionReview key={index} number={index + 1} {...question} />
            ))}
        </Section>
    </>
);

export default LessonPreview;
