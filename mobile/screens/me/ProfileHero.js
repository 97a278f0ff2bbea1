import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../components/Avatar.js';
import Button from '../../components/Button.js';
import Hero from '../../components/Hero.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectClub, selectIsAdmin, selectUser } from '../../src/store/account.js';
import { createThemedStyles } from '../../src/theme/index.js';

const AVATAR_SIZE = 96;
const RING_WIDTH = 4;
const EMBLEM_SIZE = AVATAR_SIZE + 2 * RING_WIDTH;

const ProfileHero = () => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { displayName } = useSelector(selectUser);
    const club = useSelector(selectClub);
    const roleLabel = useSelector(selectIsAdmin) ? 'Admin' : 'Member';

    return (
        <Hero
            emblem={
                <View style={styles.ring}>
                    <Avatar name={displayName} size={AVATAR_SIZE} />
                </View>
            }
            emblemSize={EMBLEM_SIZE}
            bandHeight={76}
            title={displayName}
            subtitle={club ? `${roleLabel} of ${club.name}` : 'Not in a club'}
        >
            <Button
                label="Edit profile"
                icon="create-outline"
                isCompact
                onPress={() => navigation.navigate(ROUTES.editProfile)}
                style={styles.editButton}
            />
        </Hero>
    );
};

const useStyles = createThemedStyles((palette) => ({
    ring: { padding: RING_WIDTH, borderRadius: EMBLEM_SIZE / 2, backgroundColor: palette.page },
    editButton: { marginTop: 10, paddingHorizontal: 20 },
}));

export default ProfileHero;
