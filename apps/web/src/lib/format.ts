import type { PlaceKind } from '@romp/shared'

export const KIND_NAME: Record<PlaceKind, string> = {
  park: 'Park',
  vet: 'Vet clinic',
  shop: 'Pet shop',
}

/** In the browser's zone, unless one is given. */
export const formatTime = (time: string, timeZone?: string) =>
  new Date(time).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short', timeZone })

export const formatCount = (count: number) => count.toLocaleString('en-US')

export const formatPoint = ({ lat, lng }: { lat: number; lng: number }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`

export const whereabouts = (place: Partial<Record<'address' | 'city' | 'state', string | null>>) =>
  [place.address, place.city, place.state].filter(Boolean).join(', ')
