import Screen from '../../components/Screen.js';

const FuelScreen = () => <Screen title="Fuel" isTab />;

export default FuelScreen;
