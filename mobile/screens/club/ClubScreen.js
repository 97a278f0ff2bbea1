import Screen from '../../components/Screen.js';

const ClubScreen = () => <Screen title="Club" isTab />;

export default ClubScreen;
