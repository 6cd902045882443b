export { invalidate, keyOf, updateAnswers } from './keys'
export { usePages, useRoute, useWrite } from './route'
