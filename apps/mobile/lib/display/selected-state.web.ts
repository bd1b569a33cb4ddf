export const selectedState = (selected: boolean): object => ({ 'aria-pressed': selected });
