export * from './cells'
export * from './contract'
export * from './projection'
