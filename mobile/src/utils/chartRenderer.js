import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent, MarkLineComponent } from 'echarts/components';
import { init as createChart, use as registerChartParts } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { FONTS } from '../theme/typography.js';

registerChartParts([BarChart, LineChart, GridComponent, MarkLineComponent, SVGRenderer]);

export const renderChartSvg = (option, { width, height }) => {
    const chart = createChart(null, null, { renderer: 'svg', ssr: true, width, height });
    chart.setOption({ animation: false, textStyle: { fontFamily: FONTS.regular }, ...option });
    const svg = chart.renderToSVGString();
    chart.dispose();
    // On a phone, react-native-svg reads alignment-baseline and ignores dominant-baseline.
    return svg.replaceAll('dominant-baseline=', 'alignment-baseline=');
};
