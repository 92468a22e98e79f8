import type {Category} from '../api/generated';
import type {IconName} from '../components/Icon';

interface CategoryDetails {
  label: string;
  icon: IconName;
}

/** A category's colour is the token with the category's own name. */
export const CATEGORY_DETAILS: Record<Category, CategoryDetails> = {
  cafe: {label: 'Cafe', icon: 'coffee'},
  restaurant: {label: 'Restaurant', icon: 'silverware-fork-knife'},
  bar: {label: 'Bar', icon: 'glass-cocktail'},
  bakery: {label: 'Bakery', icon: 'baguette'},
  wine_bar: {label: 'Wine bar', icon: 'glass-wine'},
  gallery: {label: 'Gallery', icon: 'palette'},
  shop: {label: 'Shop', icon: 'shopping'},
  fitness: {label: 'Fitness', icon: 'dumbbell'},
};

/** Every category, in display order. */
export const CATEGORIES = Object.keys(CATEGORY_DETAILS) as Category[];
