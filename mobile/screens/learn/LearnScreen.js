import Screen from '../../components/Screen.js';

const LearnScreen = () => <Screen title="Learn" isTab />;

export default LearnScreen;
