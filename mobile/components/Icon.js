import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { usePalette } from '../src/theme/index.js';

/** A decorative Ionicons glyph. The control around it carries the label. */
const Icon = ({ name, size = 20, tone = 'text' }) => {
    const palette = usePalette();
    return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
};

export default memo(Icon);
