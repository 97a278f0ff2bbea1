import { parseHttpsUrl } from '../../../../common/rules/httpsLinks.js';
import { SUMMARY_HEADINGS, splitSummary } from '../../../../common/rules/pickSummary.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Hero from '../../../components/Hero.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { ROW_GAP } from '../../../src/theme/index.js';

const TILES_BY_SECTION_KIND = {
    studied: { icon: 'search', tone: 'accent' },
    found: { icon: 'bulb', tone: 'success' },
    limitations: { icon: 'hand-left', tone: 'warning' },
    source: { icon: 'library', tone: 'brand' },
};

/** A pick's hero and summary, for the reader and the editor's preview. */
const PickArticle = ({ pick }) => {
    const link = parseHttpsUrl(pick.paperUrl.trim());
    return (
        <>
            <Hero
                emblem={<IconTile icon="flask" tone="accent" size={80} isFilled />}
                tone="accent"
                bandHeight={64}
                title={pick.title}
                subtitle={link ? `Summary of a paper at ${link.host}` : 'Summary of a paper'}
            />
            <Column gap={ROW_GAP}>
                {splitSummary(pick.summary).map(({ kind, text }, index) => (
                    <Card key={index}>
                        {kind && (
                            <Row gap={10}>
                                <IconTile {...TILES_BY_SECTION_KIND[kind]} size={32} />
                                <Column isFlexible>
                                    <AppText variant="section" role="heading">
                                        {SUMMARY_HEADINGS[kind]}
                                    </AppText>
                                </Column>
                            </Row>
                        )}
                        <AppText>{text}</AppText>
                    </Card>
                ))}
            </Column>
        </>
    );
};

export default PickArticle;
