import { mapKeys } from 'es-toolkit';

/** The ids of the members who have a row named `rowKey` in the key-value `storage`. */
export const listMemberIdsWithRow = async (storage, rowKey) =>
    (await storage.getAllKeys())
        .map((key) => key.split('/'))
        .filter(([scope, , name]) => scope === 'member' && name === rowKey)
        .map(([, memberId]) => memberId);

/** A view of the key-value `storage` that holds only one member's rows. */
export const createMemberStorage = (storage, memberId) => {
    const prefix = `member/${memberId}/`;
    const addPrefix = (key) => prefix + key;
    const removePrefix = (key) => key.slice(prefix.length);
    let isWritable = true;

    return {
        getItem: (key) => storage.getItem(addPrefix(key)),
        getMany: async (keys) =>
            mapKeys(await storage.getMany(keys.map(addPrefix)), (_, key) => removePrefix(key)),
        getAllKeys: async () =>
            (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
        setItem: async (key, text) => {
            if (isWritable) {
                await storage.setItem(addPrefix(key), text);
            }
        },
        removeItem: (key) => storage.removeItem(addPrefix(key)),
        removeMany: (keys) => storage.removeMany(keys.map(addPrefix)),
        /** Drops later writes, so that a late response cannot recreate cleared data. */
        disableWrites: () => {
            isWritable = false;
        },
    };
};
