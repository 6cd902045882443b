export { invalidate, keyOf } from './keys'
export { usePages, useRoute, useWrite } from './route'
