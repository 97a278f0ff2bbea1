import { useSelector } from 'react-redux';
import { FEED_LIMITS, reportSchema } from '../../../../common/rules/feedSchemas.js';
import { isOnlyAdmin } from '../../../../common/rules/membership.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { useMembersQuery } from '../../../src/hooks/members.js';
import { useSendReport } from '../../../src/hooks/reports.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { selectIsOffline } from '../../../src/store/status.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import QuotedText from '../../shared/QuotedText.js';
import { TARGET_NOUNS } from '../feed/targetNouns.js';
import ReasonField from './ReasonField.js';

const LEAVE_PROMPT = {
    title: 'Leave without sending?',
    message: "Your report hasn't been sent yet.",
    discardLabel: 'Discard report',
    cancelLabel: 'Go back to it',
};

const ReportForm = ({ targetType, item, onSent }) => {
    const isOffline = useSelector(selectIsOffline);
    const { data: members = [] } = useMembersQuery();
    const sendReport = useSendReport();
    const { control, watch, submit, isSubmitting } = useSchemaForm({
        schema: reportSchema,
        defaultValues: { targetType, targetId: item.id, reason: '', note: '' },
        onSubmit: async (report) => {
            await sendReport(report);
            onSent();
        },
    });
    const [reason, note] = watch(['reason', 'note']);
    useUnsavedChangesGuard(reason !== '' || note.trim() !== '', LEAVE_PROMPT);

    return (
        <Screen
            title={`Report ${TARGET_NOUNS[targetType]}`}
            banner={
                <OfflineBanner message="Reports need a connection. You can tell an adult now." />
            }
            footer={
                <Button
                    label="Send report"
                    disabled={isOffline || !reason}
                    isLoading={isSubmitting}
                    onPress={submit}
                />
            }
        >
            <QuotedText label={item.authorName} text={item.body} numberOfLines={3} />
            {isOnlyAdmin(members, item.authorId) && (
                <Notice
                    tone="warning"
                    title="This is from your club's only admin"
                    message="They'll decide on your report, without seeing your name or note. Please tell a teacher too."
                />
            )}
            <FormField control={control} name="reason" as={ReasonField} label="What's wrong?" />
            <FormField
                control={control}
                name="note"
                label="Anything to add? (optional)"
                hint="Student admins read this. They don't see your name."
                multiline
                lengthLimit={FEED_LIMITS.noteLength}
            />
        </Screen>
    );
};

export default ReportForm;
