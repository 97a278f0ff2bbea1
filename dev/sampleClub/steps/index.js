import { seedAccounts } from './accounts.js';
import { seedChallenges, seedEvents } from './activities.js';
import { seedClub } from './club.js';
import { seedFeed } from './feed.js';
import { seedFood } from './food.js';
import { seedTraining } from './training.js';
import { seedLearning } from './learning.js';
import { seedWater } from './water.js';

/** Steps run in this order. The database records each key, so a renamed step runs again. */
export const SAMPLE_STEPS = {
    accounts: seedAccounts,
    club: seedClub,
    feed: seedFeed,
    training: seedTraining,
    food: seedFood,
    events: seedEvents,
    challenges: seedChallenges,
    learning: seedLearning,
    water: seedWater,
};
