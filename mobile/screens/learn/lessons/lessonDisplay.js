import { estimateReadingMinutes } from '../../../../common/rules/lessons.js';

const TILES_BY_TOPIC = new Map([
    ['training', { icon: 'barbell', tone: 'brand' }],
    ['nutrition', { icon: 'nutrition', tone: 'success' }],
    ['recovery', { icon: 'moon', tone: 'accent' }],
]);
const DEFAULT_TILE = { icon: 'bulb', tone: 'warning' };

/** The `{ icon, tone }` of a topic. */
export const getTopicTile = (topic) =>
    TILES_BY_TOPIC.get(topic.trim().toLowerCase()) ?? DEFAULT_TILE;

export const formatReadingTime = (body) => `${estimateReadingMinutes(body)} min read`;

export const formatScore = ({ score, total }) => `${score}/${total}`;

/** "A" for index 0, "B" for 1 and so on. */
export const getOptionLetter = (index) => String.fromCharCode('A'.charCodeAt(0) + index);
