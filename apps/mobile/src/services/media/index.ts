export { keepFile } from './kept-files'
export { pickedFile, type PickedFile } from './picked-file'
export { uploadFile } from './upload'
export { outgoingFile, sendWithFiles, useUploadShare, type OutgoingFile } from './outgoing'
