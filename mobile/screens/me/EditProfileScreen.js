import { useSelector } from 'react-redux';
import { ACCOUNT_LIMITS, PROFILE_FIELDS } from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { useToaster } from '../../src/context/ToastHost.js';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard.js';
import { selectUser } from '../../src/store/account.js';
import OfflineBanner from '../shared/OfflineBanner.js';
import ProfileFields from '../shared/profile/ProfileFields.js';
import { useProfileForm } from '../shared/profile/useProfileForm.js';

const describeSave = (previousUser, savedUser) =>
    PROFILE_FIELDS.some((field) => previousUser[field] !== savedUser[field])
        ? 'Profile saved. Your targets have been worked out again.'
        : 'Profile saved';

const EditProfileScreen = () => {
    const user = useSelector(selectUser);
    const toaster = useToaster();
    const form = useProfileForm({
        onSaved: (account) => {
            toaster.showSuccess(describeSave(user, account.user));
            goBackUnguarded();
        },
    });
    const goBackUnguarded = useUnsavedChangesGuard(form.formState.isDirty);

    return (
        <Screen
            title="Edit profile"
            banner={<OfflineBanner message="Saving your profile needs a connection." />}
            footer={
                <Button label="Save profile" onPress={form.submit} isLoading={form.isSubmitting} />
            }
        >
            <FormField
                control={form.control}
                name="displayName"
                label="Your name"
                hint="Your club sees your name, and nothing else on this page."
                icon="person-outline"
                autoCapitalize="words"
                autoCorrect={false}
                lengthLimit={ACCOUNT_LIMITS.displayNameLength.max}
            />
            <Notice message="If you change any answer below except the units, all your targets are worked out again, even ones you set yourself." />
            <ProfileFields form={form} />
        </Screen>
    );
};

export default EditProfileScreen;
