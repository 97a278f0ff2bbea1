import moment from 'moment';
import { MS_PER_DAY } from '../../../../common/rules/days.js';
import { formatDuration } from '../../../../common/rules/training/setInput.js';
import { toDisplayValue } from '../../../../common/rules/units.js';

const MAX_DAYS_WITH_DAY_LABELS = 300;

/** The echarts option for a line through `{ date, value }` points, with a dot on the last. */
export const createProgressChartOption = ({ points, kind, weightUnit, palette }) => {
    const isWeight = kind === 'weight' || kind === 'oneRepMax';
    const data = points.map(({ date, value }) => [
        Date.parse(date),
        isWeight ? toDisplayValue(value, weightUnit) : value,
    ]);
    const dayCount = (data.at(-1)[0] - data[0][0]) / MS_PER_DAY;
    const datePattern = dayCount > MAX_DAYS_WITH_DAY_LABELS ? 'MMM YYYY' : 'D MMM';
    const axisLabel = { color: palette.faint, fontSize: 11 };
    return {
        useUTC: true,
        grid: { left: 40, right: 22, top: 12, bottom: 26 },
        xAxis: {
            type: 'time',
            splitNumber: 3,
            minInterval: MS_PER_DAY,
            axisLine: { show: false },
            axisTick: { show: false },
            axisLabel: {
                ...axisLabel,
                margin: 12,
                hideOverlap: true,
                formatter: (timeMs) => moment.utc(timeMs).format(datePattern),
            },
        },
        yAxis: {
            type: 'value',
            scale: true,
            splitNumber: 3,
            minInterval: 1,
            splitLine: { lineStyle: { color: palette.border } },
            axisLabel: {
                ...axisLabel,
                formatter: (value) => (kind === 'time' ? formatDuration(value) : String(value)),
            },
        },
        series: [
            {
                type: 'line',
                data,
                sampling: 'lttb',
                showSymbol: false,
                lineStyle: { width: 3, join: 'round', color: palette.accent },
            },
            {
                type: 'line',
                data: data.slice(-1),
                symbol: 'circle',
                symbolSize: 12,
                color: palette.accent,
            },
        ],
    };
};
