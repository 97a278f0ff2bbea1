import { setTimeout as sleep } from 'node:timers/promises';

const MOVE_STEP_COUNT = 20;
const FRAME_MS = 16;
const HOLD_MS = 200;

const getCenter = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

/** Drags a finger from the locator `source` to the locator `to`, or by `deltaX` and `deltaY`. */
export const dragByTouch = async (page, source, { to, deltaX = 0, deltaY = 0 }) => {
    await source.scrollIntoViewIfNeeded();
    const start = await getCenter(source);
    const target = to ? await getCenter(to) : start;
    const distance = { x: target.x + deltaX - start.x, y: target.y + deltaY - start.y };

    // Playwright's own touchscreen can only tap.
    const cdpSession = await page.context().newCDPSession(page);
    const dispatchTouch = (type, ...touchPoints) =>
        cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', start);
    await sleep(HOLD_MS);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const progress = step / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', {
            x: start.x + distance.x * progress,
            y: start.y + distance.y * progress,
        });
        await sleep(FRAME_MS);
    }
    await sleep(HOLD_MS);
    await dispatchTouch('touchEnd');
    await cdpSession.detach();
};
