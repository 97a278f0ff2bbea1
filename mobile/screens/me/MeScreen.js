import Screen from '../../components/Screen.js';

const MeScreen = () => <Screen title="Me" isTab />;

export default MeScreen;
