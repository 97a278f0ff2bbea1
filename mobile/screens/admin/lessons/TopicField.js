import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import { listTopics } from '../../../../common/rules/lessons.js';
import ChipSelect from '../../../components/ChipSelect.js';
import Column from '../../../components/Column.js';
import TextField from '../../../components/TextField.js';
import { useContentQuery } from '../../../src/hooks/learning.js';

/** Free text, with a chip for each topic that the club already has. */
const TopicField = (fieldProps) => {
    const { data: lessons = [] } = useContentQuery('lessons');
    return (
        <Column gap={4}>
            <TextField
                label="Topic"
                icon="pricetag-outline"
                lengthLimit={LEARNING_LIMITS.topicLength}
                {...fieldProps}
            />
            <ChipSelect
                options={listTopics(lessons).map((topic) => ({ value: topic, label: topic }))}
                value={fieldProps.value}
                onChange={fieldProps.onChange}
            />
        </Column>
    );
};

export default TopicField;
