export { keepFile } from './kept-files'
export { pickedFile, type PickedFile } from './picked-file'
export { uploadFile } from './upload'
