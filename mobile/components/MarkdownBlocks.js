import { View } from 'react-native';
import { FONTS, TABULAR_FIGURES, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import MarkdownText from './MarkdownText.js';
import RowGroup from './RowGroup.js';

const Heading = ({ level, ...textProps }) => {
    const styles = useStyles();
    const variant = level <= 2 ? 'readingHeading' : 'section';
    return <MarkdownText role="heading" variant={variant} style={styles.heading} {...textProps} />;
};

const List = ({ firstNumber, items, onOpenLink }) => {
    const styles = useStyles();
    return (
        <Column gap={8}>
            {items.map((blocks, index) => (
                <View key={index} style={styles.listItem}>
                    <AppText
                        variant="reading"
                        tone="brand"
                        aria-hidden={firstNumber === null}
                        style={styles.listMarker}
                    >
                        {firstNumber === null ? '•' : `${firstNumber + index}.`}
                    </AppText>
                    <MarkdownBlocks blocks={blocks} onOpenLink={onOpenLink} isFlexible />
                </View>
            ))}
        </Column>
    );
};

const Quote = (blocksProps) => <MarkdownBlocks style={useStyles().quote} {...blocksProps} />;

const Table = ({ rows, onOpenLink }) => {
    const styles = useStyles();
    return (
        <RowGroup>
            {rows.map((cells, rowIndex) => (
                <View key={rowIndex} style={styles.tableRow}>
                    {cells.map((spans, cellIndex) => (
                        <Column key={cellIndex} isFlexible>
                            <MarkdownText variant="body" spans={spans} onOpenLink={onOpenLink} />
                        </Column>
                    ))}
                </View>
            ))}
        </RowGroup>
    );
};

const Code = ({ text }) => (
    <View style={useStyles().code}>
        <AppText>{text}</AppText>
    </View>
);

const Divider = () => <View style={useStyles().divider} />;

const COMPONENTS_BY_BLOCK_TYPE = {
    paragraph: MarkdownText,
    heading: Heading,
    list: List,
    quote: Quote,
    table: Table,
    code: Code,
    divider: Divider,
};

/** Renders the result of `parseMarkdown`. Lists and quotes render it recursively. */
const MarkdownBlocks = ({ blocks, onOpenLink, ...columnProps }) => (
    <Column gap={8} {...columnProps}>
        {blocks.map(({ type, ...block }, index) => {
            const Block = COMPONENTS_BY_BLOCK_TYPE[type];
            return <Block key={index} onOpenLink={onOpenLink} {...block} />;
        })}
    </Column>
);

const useStyles = createThemedStyles((palette) => ({
    heading: { marginTop: 14, marginBottom: -4 },
    listItem: { flexDirection: 'row', gap: 8 },
    listMarker: { minWidth: 20, textAlign: 'center', fontFamily: FONTS.bold, ...TABULAR_FIGURES },
    quote: { paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: palette.brand },
    tableRow: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
    code: { padding: 12, borderRadius: 12, backgroundColor: palette.inset },
    divider: { height: 1, marginVertical: 8, backgroundColor: palette.border },
}));

export default MarkdownBlocks;
