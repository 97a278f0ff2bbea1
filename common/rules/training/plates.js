import { round } from 'es-toolkit';
import { MAX_DECIMALS } from '../units.js';

/** Common bars and plates, heaviest first, in each system's own unit. */
export const BARBELL_SETS = {
    metric: { bars: [20, 15, 10], plates: [20, 15, 10, 5, 2.5, 1.25] },
    imperial: { bars: [45, 35, 15], plates: [45, 35, 25, 10, 5, 2.5] },
};

/** The plates for each side, and the `remainder` of `totalWeight` that they cannot make up. */
export const calculatePlates = ({ totalWeight, barWeight, plates }) => {
    const platesPerSide = [];
    let remainder = round(totalWeight - barWeight, MAX_DECIMALS);
    for (const plate of plates) {
        while (remainder >= plate * 2) {
            platesPerSide.push(plate);
            remainder = round(remainder - plate * 2, MAX_DECIMALS);
        }
    }
    return { platesPerSide, remainder };
};
