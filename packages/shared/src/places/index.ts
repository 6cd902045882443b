export * from './contract'
export * from './hours'
export * from './schemas'
