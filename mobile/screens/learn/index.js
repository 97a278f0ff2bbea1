import { ROUTES } from '../../navigation/routes.js';
import BrowserScreen from './BrowserScreen.js';
import LessonScreen from './lessons/LessonScreen.js';
import PickScreen from './picks/PickScreen.js';
import QuizScreen from './quiz/QuizScreen.js';

export const LEARN_SCREENS = [
    { name: ROUTES.lesson, component: LessonScreen },
    { name: ROUTES.quiz, component: QuizScreen },
    { name: ROUTES.pick, component: PickScreen },
    { name: ROUTES.browser, component: BrowserScreen },
];
