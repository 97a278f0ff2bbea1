import { useState } from 'react';
import {
    ACCOUNT_LIMITS,
    joinClubSchema,
    newClubSchema,
} from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import FormField from '../../components/FormField.js';
import Segments from '../../components/Segments.js';
import { createClub, joinClub } from '../../src/api/clubs.js';
import { useApiClient } from '../../src/context/RuntimeContext.js';
import { useRefreshAccount } from '../../src/hooks/account.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';

const MODES = {
    join: {
        schema: joinClubSchema,
        sendRequest: joinClub,
        buttonLabel: 'Join club',
        field: {
            name: 'inviteCode',
            label: 'Invite code',
            hint: 'Eight letters and numbers, from a club admin.',
            icon: 'key-outline',
            autoCapitalize: 'characters',
        },
    },
    create: {
        schema: newClubSchema,
        sendRequest: createClub,
        buttonLabel: 'Create club',
        field: {
            name: 'name',
            label: 'Club name',
            hint: "You'll be its admin, and get a code to share.",
            icon: 'flag-outline',
            autoCapitalize: 'words',
            lengthLimit: ACCOUNT_LIMITS.clubNameLength.max,
        },
    },
};

const MODE_OPTIONS = [
    { value: 'join', label: 'I have a code' },
    { value: 'create', label: 'Start a club' },
];

/** Joins or creates a club. `onCreated` runs before the store learns of a new club. */
const ClubEntryForm = ({ onCreated }) => {
    const apiClient = useApiClient();
    const refreshAccount = useRefreshAccount();
    const [modeName, setModeName] = useState('join');
    const { schema, sendRequest, buttonLabel, field } = MODES[modeName];
    const { control, submit, isSubmitting } = useSchemaForm({
        schema,
        defaultValues: { inviteCode: '', name: '' },
        fallbackErrorField: field.name,
        onSubmit: async (body) => {
            await sendRequest(apiClient, body);
            if (modeName === 'create') {
                onCreated?.();
            }
            await refreshAccount();
        },
    });
    return (
        <Column gap={16}>
            <Segments options={MODE_OPTIONS} value={modeName} onChange={setModeName} />
            <FormField
                key={field.name}
                control={control}
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submit}
                {...field}
            />
            <Button label={buttonLabel} onPress={submit} isLoading={isSubmitting} />
        </Column>
    );
};

export default ClubEntryForm;
