import { useWatch } from 'react-hook-form';
import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import { SUMMARY_HEADINGS } from '../../../../common/rules/pickSummary.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import TitleField from '../TitleField.js';

const SUMMARY_TEMPLATE = Object.values(SUMMARY_HEADINGS)
    .map((heading) => `${heading}: `)
    .join('\n\n');

const PickFields = ({ form: { control, setValue } }) => {
    const summary = useWatch({ control, name: 'summary' });
    return (
        <>
            <TitleField control={control} lengthLimit={LEARNING_LIMITS.titleLength} />
            <FormField
                control={control}
                name="paperUrl"
                label="Link to the paper"
                icon="link-outline"
                placeholder="https://doi.org/…"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <FormField
                control={control}
                name="summary"
                label="Summary"
                hint="In your own words: what was studied, what was found and what it doesn't show."
                lengthLimit={LEARNING_LIMITS.summaryLength}
                multiline
            />
            {summary === '' && (
                <Button
                    label="Start with headings"
                    icon="list-outline"
                    variant="plain"
                    onPress={() => setValue('summary', SUMMARY_TEMPLATE)}
                />
            )}
        </>
    );
};

export default PickFields;
