import type { ScoreBand } from '@rdt/core';
import { createContext, use } from 'react';

import { styleEach } from './style-each';

const light = {
  page: '#f2f2f7',
  card: '#ffffff',
  text: '#000000',
  secondary: '#656569',
  fill: 'rgba(118,118,128,0.12)',
  hairline: 'rgba(60,60,67,0.18)',
  scrim: 'rgba(0,0,0,0.4)',
  /** A label on any solid colour. */
  onSolid: '#ffffff',
  /** The thumb of a switch. */
  knob: '#ffffff',
  tint: '#0063c8',
  tintGround: '#daedff',
  calm: '#1a7531',
  calmGround: '#e0f8e6',
  moderate: '#925900',
  moderateGround: '#fff1da',
  /** Amber for bars, dots and rings, which need less contrast than text. */
  moderateMark: '#d97a00',
  high: '#cd0b00',
  highGround: '#ffe3e1',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#000000',
  card: '#1c1c1e',
  text: '#ffffff',
  secondary: 'rgba(235,235,245,0.6)',
  fill: 'rgba(118,118,128,0.24)',
  hairline: 'rgba(84,84,88,0.6)',
  scrim: 'rgba(0,0,0,0.6)',
  onSolid: '#000000',
  knob: '#ffffff',
  tint: '#3b9dff',
  tintGround: '#18314b',
  calm: '#30d158',
  calmGround: '#20402a',
  moderate: '#ff9f0a',
  moderateGround: '#49361a',
  moderateMark: '#ff9f0a',
  high: '#ff6960',
  highGround: '#492424',
};

/** A colour that means something. Each has a ground on which it passes as text. */
export type Accent = 'tint' | ScoreBand;
export type Tone = 'text' | 'secondary' | 'onSolid' | Accent;

export const groundOf = (accent: Accent) => `${accent}Ground` as const;

/** The colour of a bar, dot or ring. */
export const markOf = (accent: Accent) => (accent === 'moderate' ? 'moderateMark' : accent);

/** The app reads the phone's scheme once, at its root. `useColorScheme` adds a listener at each use. */
export const SchemeContext = createContext<'light' | 'dark'>('light');

export const useScheme = () => use(SchemeContext);

export const usePalette = (): Colors => (useScheme() === 'dark' ? dark : light);

const inksOf = ({ text, secondary, onSolid, tint, calm, moderate, high }: Colors) =>
  styleEach({ text, secondary, onSolid, tint, calm, moderate, high }, (color) => ({ color }));
const INKS = { light: inksOf(light), dark: inksOf(dark) };

/** The style that gives text its colour. */
export const useInk = (tone: Tone) => INKS[useScheme()][tone];
