import foods from './foods.json' with { type: 'json' };

export const FOODS = foods;

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

/** Returns undefined for an id that this version of the catalogue lacks. */
export const getFood = (id) => foodsById.get(id);
