import FormField from '../../components/FormField.js';

const TitleField = ({ control, lengthLimit }) => (
    <FormField
        control={control}
        name="title"
        label="Title"
        icon="text-outline"
        isWrapping
        lengthLimit={lengthLimit}
    />
);

export default TitleField;
