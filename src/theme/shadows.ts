/** On iOS a `shadow-*` class has no effect on a view that clips its content. */
export const FLOATING_SHADOW = {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)'};
