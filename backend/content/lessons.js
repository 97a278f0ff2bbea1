import eatingEnough from './lessons/eatingEnough.js';
import energyDrinksAndSupplements from './lessons/energyDrinksAndSupplements.js';
import firstSession from './lessons/firstSession.js';
import progressingSafely from './lessons/progressingSafely.js';
import proteinAndCarbs from './lessons/proteinAndCarbs.js';
import setsAndReps from './lessons/setsAndReps.js';
import sleep from './lessons/sleep.js';
import sorenessVersusPain from './lessons/sorenessVersusPain.js';
import spottingAndManners from './lessons/spottingAndManners.js';
import techniqueBeforeLoad from './lessons/techniqueBeforeLoad.js';
import warmingUp from './lessons/warmingUp.js';
import water from './lessons/water.js';

/** The lessons that a new club starts with, in reading order. */
export const BUILT_IN_LESSONS = [
    firstSession,
    warmingUp,
    techniqueBeforeLoad,
    setsAndReps,
    progressingSafely,
    spottingAndManners,
    eatingEnough,
    proteinAndCarbs,
    water,
    energyDrinksAndSupplements,
    sleep,
    sorenessVersusPain,
];
