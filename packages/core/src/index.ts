export * from './calendar';
export * from './categories';
export * from './details';
export * from './distances';
export * from './history';
export * from './records';
export * from './scores';
export * from './stamp';
