import { Children } from 'react';
import Column from './Column.js';
import Row from './Row.js';

/** Buttons side by side, at equal widths. */
const ButtonRow = ({ children }) => (
    <Row gap={10}>
        {Children.toArray(children).map((button) => (
            <Column key={button.key} isFlexible>
                {button}
            </Column>
        ))}
    </Row>
);

export default ButtonRow;
