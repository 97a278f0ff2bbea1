import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { parseHttpsUrl } from '../../../common/rules/httpsLinks.js';
import AppText from '../../components/AppText.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useServices } from '../../src/context/ServicesContext.js';
import { createThemedStyles, usePalette } from '../../src/theme/index.js';

const BrowserScreen = ({ navigation, route }) => {
    const styles = useStyles();
    const palette = usePalette();
    const { WebPage } = useServices();
    const [isLoading, setIsLoading] = useState(true);
    const [hasFailed, setHasFailed] = useState(false);
    const link = parseHttpsUrl(route.params.url);

    const retryLoad = () => {
        setIsLoading(true);
        setHasFailed(false);
    };

    return (
        <Screen
            title="Web page"
            subtitle={
                link && (
                    // The link may redirect, so its host isn't presented as that of the page.
                    <AppText
                        variant="meta"
                        tone="soft"
                        isCentered
                        numberOfLines={1}
                        ellipsizeMode="head"
                    >
                        via {link.host}
                    </AppText>
                )
            }
            leading={<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
            isScrollable={false}
        >
            {!link || hasFailed ? (
                <EmptyState
                    icon="cloud-offline-outline"
                    tone="warning"
                    title="That page didn't load"
                    message="You may be offline, or this network may block the site."
                    action={link && { label: 'Try again', onPress: retryLoad }}
                />
            ) : (
                <>
                    {/* A strip, because a page is often readable long before its load ends. */}
                    {isLoading && (
                        <Row style={styles.loadingStrip}>
                            <ActivityIndicator color={palette.accent} aria-hidden />
                            <AppText variant="meta" aria-live="polite">
                                Loading the page…
                            </AppText>
                        </Row>
                    )}
                    <View style={styles.page}>
                        <WebPage
                            url={link.url}
                            onLoadEnd={() => setIsLoading(false)}
                            onError={() => setHasFailed(true)}
                        />
                    </View>
                </>
            )}
        </Screen>
    );
};

const useStyles = createThemedStyles((palette) => ({
    loadingStrip: { justifyContent: 'center', padding: 8, backgroundColor: palette.tints.accent },
    page: { flex: 1 },
}));

export default BrowserScreen;
