import type { DistanceUnit } from '@rdt/core';
import { create } from 'zustand';

/** The signed-in owner's setting, held where any wording can read it, as the language is. */
export const useDistanceUnit = create<DistanceUnit>(() => 'metres');

export const showDistancesIn = (unit: DistanceUnit): void => useDistanceUnit.setState(unit, true);
