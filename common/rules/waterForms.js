import moment from 'moment';
import { z } from 'zod';
import { combineDayAndTime, toDay } from './days.js';
import { createNumberInputSchema } from './numberInput.js';
import { RECORD_LIMITS } from './recordSchemas.js';
import { toDisplayVolume } from './waterUnits.js';

export const toVolumeInput = (ml, unit) => String(toDisplayVolume(ml, unit));

// Text that still shows `currentMl` keeps that value, which the text may have rounded.
const createVolumeSchema = ({ currentMl, ...inputOptions }) => {
    const inputSchema = createNumberInputSchema(inputOptions);
    if (currentMl === undefined) {
        return inputSchema;
    }
    const currentText = toVolumeInput(currentMl, inputOptions.unit);
    return inputSchema.transform((ml) =>
        toVolumeInput(ml, inputOptions.unit) === currentText ? currentMl : ml,
    );
};

export const createBottleFormSchema = ({ unit, currentMl }) =>
    z.object({
        bottleMl: createVolumeSchema({
            label: 'Bottle size',
            unit,
            currentMl,
            ...RECORD_LIMITS.bottleMl,
        }),
    });

/** A drink without an amount or id, at the time of `now` on `day`, which defaults to today. */
export const createDrinkDraft = (now, day) => ({
    date: day ?? toDay(now),
    loggedAt: (day ? combineDayAndTime(day, now) : new Date(now)).toISOString(),
});

/** Parses `{ ml: text, loggedAt: Date }` into those fields of `drink`, which stays on its day. */
export const createDrinkFormSchema = ({ drink, unit, getNow }) =>
    z.object({
        ml: createVolumeSchema({
            label: 'A drink',
            unit,
            currentMl: drink.ml,
            ...RECORD_LIMITS.ml,
        }),
        loggedAt: z
            .date()
            .transform((time) =>
                time.getTime() === Date.parse(drink.loggedAt)
                    ? drink.loggedAt
                    : combineDayAndTime(drink.date, time).toISOString(),
            )
            .refine(
                (loggedAt) =>
                    loggedAt === drink.loggedAt || !moment(loggedAt).isAfter(getNow(), 'minute'),
                "Choose a time that isn't in the future.",
            ),
    });
