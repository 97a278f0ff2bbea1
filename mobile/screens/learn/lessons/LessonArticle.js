import { StyleSheet } from 'react-native';
import Hero from '../../../components/Hero.js';
import IconTile from '../../../components/IconTile.js';
import Markdown from '../../../components/Markdown.js';
import Row from '../../../components/Row.js';
import { useOpenLink } from '../useOpenLink.js';
import { formatReadingTime, getTopicTile } from './lessonDisplay.js';
import ProgressPills from './ProgressPills.js';

/** A lesson's hero and text, for the reader and the editor's preview. */
const LessonArticle = ({ lesson }) => {
    const openLink = useOpenLink();
    const tile = getTopicTile(lesson.topic);
    return (
        <>
            <Hero
                emblem={<IconTile {...tile} size={80} isFilled />}
                tone={tile.tone}
                bandHeight={64}
                title={lesson.title}
                subtitle={`${lesson.topic} · ${formatReadingTime(lesson.body)}`}
            >
                {lesson.progress && (
                    <Row style={styles.pills}>
                        <ProgressPills lesson={lesson} />
                    </Row>
                )}
            </Hero>
            <Markdown source={lesson.body} onOpenLink={openLink} />
        </>
    );
};

const styles = StyleSheet.create({ pills: { marginTop: 6 } });

export default LessonArticle;
