export * from './contract'
export * from './events'
export * from './rules'
export * from './schemas'
