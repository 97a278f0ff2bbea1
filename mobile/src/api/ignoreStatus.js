/**
 * A rejection handler that treats `status` as success: the change was already made, by someone else
 * or by an earlier request whose response was lost.
 */
export const ignoreStatus = (status) => (error) => {
    if (error.status !== status) {
        throw error;
    }
};
