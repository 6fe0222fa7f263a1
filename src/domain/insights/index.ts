export * from './periods';
export * from './ramadan';
export * from './rhythm';
export * from './scoreTotals';
export * from './significance';
export * from './tagImpact';
export * from './trend';
