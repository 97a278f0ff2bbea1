import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Draws an echarts `option`, which the caller memoizes. `label` is its text equivalent. */
const Chart = ({ option, height, label }) => {
    const [width, setWidth] = useState(0);
    const [renderer, setRenderer] = useState(null);
    useEffect(() => {
        // echarts is large, so it is evaluated when the first chart opens and not at launch.
        import('../src/utils/chartRenderer.js').then(setRenderer);
    }, []);
    const svg = useMemo(
        () => (width > 0 ? renderer?.renderChartSvg(option, { width, height }) : undefined),
        [renderer, option, width, height],
    );
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={{ height }}
            onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
        >
            <View style={StyleSheet.absoluteFill}>
                {svg && <SvgXml xml={svg} width={width} height={height} />}
            </View>
        </View>
    );
};

export default Chart;
