import { useMemo } from 'react';
import { parseMarkdown } from '../src/utils/markdownBlocks.js';
import MarkdownBlocks from './MarkdownBlocks.js';

/** Long-form text. It shows no images and no HTML. `onOpenLink(url)` gets https links only. */
const Markdown = ({ source, onOpenLink }) => {
    const blocks = useMemo(() => parseMarkdown(source), [source]);
    return <MarkdownBlocks blocks={blocks} onOpenLink={onOpenLink} gap={14} />;
};

export default Markdown;
