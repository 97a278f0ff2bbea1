import { ROW_GAP } from '../src/theme/index.js';
import Column from './Column.js';
import SectionHeader from './SectionHeader.js';

const Section = ({ children, ...headerProps }) => (
    <Column gap={ROW_GAP}>
        <SectionHeader {...headerProps} />
        {children}
    </Column>
);

export default Section;
