export * from './contract'
export * from './emergency'
export { plainWords } from './spelling'
