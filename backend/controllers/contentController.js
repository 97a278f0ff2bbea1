import { randomUUID } from 'node:crypto';
import { HttpError, createNotFoundError, parseInput } from '../errors.js';

/** The handlers for one kind of content that admins publish: `noun` is 'lesson' or 'pick'. */
export const createContentController = ({ model, schema, noun }) => {
    const createMissingItemError = () =>
        createNotFoundError(`We couldn't find that ${noun}. It may have been deleted.`);

    return {
        listItems: async ({ user }, response) => {
            const items = await model.listItems({
                clubId: user.clubId,
                userId: user.id,
                includeDrafts: user.role === 'admin',
            });
            response.json({ items, next: null });
        },

        createItem: async ({ user, body }, response) => {
            const { id = randomUUID(), ...fields } = parseInput(schema, body);
            response.status(201).json(await model.saveItem(user.clubId, { ...fields, id }));
        },

        replaceItem: async ({ user, params, body }, response) => {
            const { revision, ...fields } = parseInput(schema, body);
            const checkStoredItem = (storedItem) => {
                if (!storedItem) {
                    throw createMissingItemError();
                }
                if (revision !== undefined && revision !== storedItem.revision) {
                    throw new HttpError(409, `This ${noun} has changed since you started editing.`);
                }
            };
            const item = { ...fields, id: params.id };
            response.json(await model.saveItem(user.clubId, item, checkStoredItem));
        },

        deleteItem: async ({ user, params }, response) => {
            if (!(await model.deleteItem(user.clubId, params.id))) {
                throw createMissingItemError();
            }
            response.status(204).end();
        },
    };
};
