import { useSelector } from 'react-redux';
import { toDisplayVolume } from '../../../../common/rules/waterUnits.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import Ring from '../../../components/Ring.js';
import Row from '../../../components/Row.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { MAX_COMPACT_FONT_SCALE } from '../../../src/theme/index.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatNumber, formatQuantity } from '../../../src/utils/numberFormat.js';

/** Its height does not depend on the total, so the buttons below stay still between taps. */
const WaterSummary = ({ waterDay }) => {
    const { ml, targetMl, isTargetMet } = waterDay;
    const unit = useSelector(selectVolumeUnit);
    return (
        <Row gap={16}>
            <Ring fraction={ml / targetMl} tone={WATER.tone} size={96} thickness={11}>
                <Icon name={isTargetMet ? 'checkmark' : WATER.icon} size={32} tone={WATER.tone} />
            </Ring>
            <Column isFlexible accessible>
                <AppText variant="label" tone="faint">
                    {WATER.label}
                </AppText>
                <AppText variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                    {formatNumber(toDisplayVolume(ml, unit))}
                </AppText>
                <AppText tone="soft">of {formatQuantity(targetMl, unit, 0)}</AppText>
            </Column>
        </Row>
    );
};

export default WaterSummary;
