import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** Binds a field that takes `value`, `onChange` and `error` to react-hook-form. */
const FormField = ({ control, name, as: Field = TextField, ...fieldProps }) => {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
};

export default FormField;
