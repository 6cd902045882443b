import { useRoute } from './route'

export const useMyDogs = () => useRoute('listMyDogs', {}, { persist: true })
