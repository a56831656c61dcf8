export { createFormat, joinParts, type Format } from './format';
export { FormatProvider, useFormat } from './format.provider';
