export { PhotoField } from '@/components/media'
