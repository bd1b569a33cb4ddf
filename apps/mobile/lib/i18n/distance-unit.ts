import type { LengthUnit } from '@rdt/core';
import { create } from 'zustand';

/** The signed-in owner's setting, held where any wording can read it, as the language is. */
export const useDistanceUnit = create<LengthUnit>(() => 'metres');

export const showDistancesIn = (unit: LengthUnit): void => useDistanceUnit.setState(unit, true);
