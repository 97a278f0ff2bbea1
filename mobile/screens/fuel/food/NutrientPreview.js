import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { MAX_COMPACT_FONT_SCALE, TABULAR_FIGURES, usePalette } from '../../../src/theme/index.js';
import { MACROS } from '../../../src/theme/nutrients.js';
import { formatMacroGrams } from '../../../src/utils/foodFormat.js';
import CalorieText from './CalorieText.js';

const MacroTile = ({ macro, grams }) => {
    const palette = usePalette();
    return (
        <Column
            isFlexible
            accessible
            style={[styles.tile, { backgroundColor: palette.tints[macro.tone] }]}
        >
            <AppText
                variant="section"
                isCentered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={TABULAR_FIGURES}
            >
                {grams === undefined ? '–' : formatMacroGrams(grams)}
            </AppText>
            <AppText
                variant="label"
                tone={macro.tone}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
                {macro.label}
            </AppText>
        </Column>
    );
};

/** Shows dashes while `nutrients` is undefined, so the sheet keeps its height during typing. */
const NutrientPreview = ({ nutrients }) => (
    <Column gap={6}>
        <Row style={styles.tiles}>
            {MACROS.map((macro) => (
                <MacroTile key={macro.key} macro={macro} grams={nutrients?.[macro.key]} />
            ))}
        </Row>
        <CalorieText kcal={nutrients?.kcal} isCentered />
    </Column>
);

const styles = StyleSheet.create({
    tiles: { alignItems: 'stretch' },
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 12, paddingVertical: 10 },
});

export default NutrientPreview;
