export * from './audience'
export * from './contract'
