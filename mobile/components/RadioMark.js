import Icon from './Icon.js';

/** The trailing mark of a row whose role is radio. */
const RadioMark = ({ isChecked }) => (
    <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isChecked ? 'accent' : 'outline'}
        size={24}
    />
);

export default RadioMark;
