/** Whether `userId` is the only admin among `members`, which are `{ id, role }`. */
export const isOnlyAdmin = (members, userId) => {
    const admins = members.filter(({ role }) => role === 'admin');
    return admins.length === 1 && admins[0].id === userId;
};

/** Whether the departure of `userId` would leave other members without an admin. */
export const needsSuccessor = (members, userId) =>
    members.length > 1 && isOnlyAdmin(members, userId);
