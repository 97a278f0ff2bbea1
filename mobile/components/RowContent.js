import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * The layout that ListRow and GroupedRow share. `trailing` is part of the pressable area and
 * replaces the chevron; `action` is a separate control beside it. `children` go under the title.
 */
const RowContent = ({
    leading,
    title,
    titleVariant,
    titleTone,
    titleBadge,
    subtitle,
    trailing,
    action,
    onPress,
    style,
    children,
    ...touchableProps
}) => {
    const Container = onPress ? Touchable : View;
    const hasChevron = onPress && trailing === undefined && !action;
    return (
        <View style={styles.row}>
            <Container style={[styles.main, style]} onPress={onPress} {...touchableProps}>
                {leading}
                <Column isFlexible gap={2}>
                    <View style={styles.titleLine}>
                        <AppText variant={titleVariant} tone={titleTone} style={styles.title}>
                            {title}
                        </AppText>
                        {titleBadge}
                    </View>
                    {Boolean(subtitle) && (
                        <AppText variant="meta" tone="soft">
                            {subtitle}
                        </AppText>
                    )}
                    {children}
                </Column>
                {hasChevron ? <Icon name="chevron-forward" size={18} tone="faint" /> : trailing}
            </Container>
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    title: { flexShrink: 1 },
    action: { marginLeft: -6, marginRight: 12 },
});

export default RowContent;
