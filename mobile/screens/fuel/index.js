import { ROUTES } from '../../navigation/routes.js';
import FoodSearchScreen from './food/FoodSearchScreen.js';
import TrendsScreen from './TrendsScreen.js';
import WaterScreen from './water/WaterScreen.js';

export const FUEL_SCREENS = [
    { name: ROUTES.trends, component: TrendsScreen },
    { name: ROUTES.water, component: WaterScreen },
    { name: ROUTES.foodSearch, component: FoodSearchScreen },
];
