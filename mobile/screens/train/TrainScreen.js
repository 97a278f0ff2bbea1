import Screen from '../../components/Screen.js';

const TrainScreen = () => <Screen title="Train" isTab />;

export default TrainScreen;
