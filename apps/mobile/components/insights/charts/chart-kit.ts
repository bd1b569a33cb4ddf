import { createElement } from 'react';
import type * as Kit from 'react-native-chart-kit/v2';

// Required when a chart is first drawn, so that neither the launch nor a page's answers wait for it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const kit = () => require('react-native-chart-kit/v2') as typeof Kit;

type Datum = Record<string, unknown>;

export const LineChart = <Data extends Datum>(props: Kit.LineChartProps<Data>) =>
  createElement(kit().LineChart<Data>, props);

export const BarChart = <Data extends Datum>(props: Kit.BarChartProps<Data>) =>
  createElement(kit().BarChart<Data>, props);
