import moment from 'moment';
import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toDisplayValue } from '../../../../common/rules/units.js';
import AppText from '../../../components/AppText.js';
import Chart from '../../../components/Chart.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { FONTS, usePalette } from '../../../src/theme/index.js';
import { formatLongDay } from '../../../src/utils/dateFormat.js';
import { formatNumber, formatQuantity } from '../../../src/utils/numberFormat.js';
import { buildTrendOption } from './buildTrendOption.js';

const CHART_HEIGHT = 96;
const MAX_LABEL_FONT_SCALE = 1.15;

const BarLabel = (textProps) => (
    <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
        {...textProps}
    />
);

/** The chart of a TrendCard, under one labelled button per day. */
const TrendBars = ({ nutrient, unit, points, onSelectDay }) => {
    const palette = usePalette();
    const today = points.at(-1).day;
    const barColor = palette[nutrient.tone];
    const option = useMemo(
        () => buildTrendOption(points, { barColor, lineColor: palette.outline }),
        [points, barColor, palette],
    );
    const formatValue = (value) => formatNumber(toDisplayValue(value, unit, 0));
    const describePoint = ({ day, value, target, isLogged }) => {
        const amount = `${formatValue(value)} of ${formatQuantity(target, unit, 0)}`;
        return `${nutrient.label}, ${formatLongDay(day, today)}: ${isLogged ? amount : 'nothing logged'}`;
    };

    return (
        <View style={styles.plot}>
            <Column gap={6} aria-hidden>
                <Chart option={option} height={CHART_HEIGHT} label={nutrient.label} />
                <Row gap={0}>
                    {points.map(({ day, value, isLogged }) => (
                        <Column key={day} isFlexible>
                            <BarLabel>{isLogged ? formatValue(value) : '–'}</BarLabel>
                            <BarLabel tone="faint">
                                {day === today ? 'Today' : moment(day).format('ddd')}
                            </BarLabel>
                        </Column>
                    ))}
                </Row>
            </Column>
            <Row gap={0} style={StyleSheet.absoluteFill}>
                {points.map((point) => (
                    <Pressable
                        key={point.day}
                        role="button"
                        aria-label={describePoint(point)}
                        onPress={() => onSelectDay(point.day)}
                        style={({ pressed }) => [
                            styles.dayButton,
                            pressed && { backgroundColor: palette.tints[nutrient.tone] },
                        ]}
                    />
                ))}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    // Extends into the card's padding, to widen the seven touch targets.
    plot: { marginHorizontal: -10 },
    // Narrow, and allowed past its column, so that large text neither wraps nor collides.
    label: { fontFamily: FONTS.regular, letterSpacing: -0.5, marginHorizontal: -4 },
    dayButton: { flex: 1, alignSelf: 'stretch', borderRadius: 8 },
});

export default TrendBars;
