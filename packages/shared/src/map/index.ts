export * from './cells'
export * from './contract'
export * from './projection'
export * from './theme'
