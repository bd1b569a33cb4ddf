/** Tells a screen reader whether a button that toggles is on. */
export const selectedState = (selected: boolean): object => ({ 'aria-selected': selected });
