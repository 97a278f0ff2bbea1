import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { displayNameSchema } from '../../../../common/rules/accountSchemas.js';
import { createProfileFormSchema, toBodyFields } from '../../../../common/rules/profileForm.js';
import { useAccountPatch } from '../../../src/hooks/account.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { selectUser } from '../../../src/store/account.js';
import { savePreferences, selectPreferences } from '../../../src/store/preferences.js';

const nameFieldSchema = z.object({ displayName: displayNameSchema });

/** The profile form. `onSaved(account)` runs once the server has stored it. */
export const useProfileForm = ({ onSaved } = {}) => {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const { units: savedUnits } = useSelector(selectPreferences);
    const accountPatch = useAccountPatch();

    return useSchemaForm({
        schema: createProfileFormSchema(user, new Date().getFullYear()).and(nameFieldSchema),
        defaultValues: {
            displayName: user.displayName,
            birthYear: String(user.birthYear ?? ''),
            hadBirthday: Boolean(user.hadBirthday),
            units: savedUnits,
            ...toBodyFields(user, savedUnits),
            sex: user.sex ?? null,
            activity: user.activity ?? 3,
            goal: user.goal ?? 'maintain',
        },
        onSubmit: async ({ units, profile, displayName }) => {
            if (units !== savedUnits) {
                dispatch(savePreferences({ units }));
            }
            const account = await accountPatch.mutateAsync({ ...profile, displayName });
            onSaved?.(account);
        },
    });
};
