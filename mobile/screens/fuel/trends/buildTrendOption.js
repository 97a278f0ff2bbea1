const BELOW_TARGET_OPACITY = 0.5;
const HEADROOM_FACTOR = 1.04;

/** The echarts option of a TrendCard. It has no text, so that labels follow the system text size. */
export const buildTrendOption = (points, { barColor, lineColor }) => ({
    grid: { top: 0, right: 0, bottom: 0, left: 0 },
    xAxis: [
        { type: 'category', show: false, data: points.map(({ day }) => day) },
        // On a numeric axis the target line spans each bar's whole column, and steps between them.
        { type: 'value', show: false, min: 0, max: points.length },
    ],
    yAxis: {
        type: 'value',
        show: false,
        min: 0,
        max: Math.max(...points.flatMap(({ value, target }) => [value, target])) * HEADROOM_FACTOR,
    },
    series: [
        {
            type: 'bar',
            silent: true,
            barWidth: '60%',
            barMinHeight: 3,
            itemStyle: { color: barColor, borderRadius: 6 },
            data: points.map(({ value, target }) => ({
                value,
                itemStyle: { opacity: value >= target ? 1 : BELOW_TARGET_OPACITY },
            })),
        },
        {
            type: 'line',
            silent: true,
            xAxisIndex: 1,
            symbol: 'none',
            lineStyle: { color: lineColor, width: 1, type: [4, 4] },
            data: points.flatMap(({ target }, index) => [
                [index, target],
                [index + 1, target],
            ]),
        },
    ],
});
