import fc from 'fast-check'
import { expect, it } from 'vitest'
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, mediaFault, thumbUrlOf } from '../media'
import { withAds } from './rules'

const SEEDED = { seed: 6 }

it('puts an ad after every 8 posts, and a further page moves nothing', () => {
  const page = fc.array(fc.nat(), { maxLength: 30, size: 'max' })
  fc.assert(
    fc.property(page, page, (first, second) => {
      const posts = [...first, ...second]
      const feed = withAds(posts, false)
      expect(feed.map(({ kind }) => kind[0]).join('')).toMatch(/^(p{8}a)*p{0,7}$/)
      expect(feed.flatMap((entry) => (entry.kind === 'post' ? entry.post : []))).toEqual(posts)
      const before = withAds(first, false)
      expect(feed.slice(0, before.length)).toEqual(before)
      expect(withAds(posts, true)).toHaveLength(posts.length)
    }),
    SEEDED,
  )
})

it('passes a file at its limit, and never calls a larger one that size', () => {
  expect(mediaFault({ type: 'photo', bytes: MAX_PHOTO_BYTES })).toBeUndefined()
  expect(mediaFault({ type: 'video', bytes: MAX_VIDEO_BYTES, durationS: 60.04 })).toBeUndefined()
  expect(mediaFault({ type: 'video', bytes: MAX_VIDEO_BYTES + 1 })).toContain('100.1 MB')
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), (over) => {
      const fault = mediaFault({ type: 'photo', bytes: MAX_PHOTO_BYTES + over })
      expect(Number(/is ([\d.]+) MB/.exec(fault ?? '')?.[1])).toBeGreaterThan(10)
    }),
    SEEDED,
  )
})

it("names a file's thumbnail under the same signature, and leaves other addresses alone", () => {
  const file = '/media/00000000-0000-4000-8000-000000000001'
  expect(thumbUrlOf(`${file}.mp4?signature=a`)).toBe(`${file}.thumb.jpg?signature=a`)
  expect(thumbUrlOf(`${file}.thumb.jpg`)).toBe(`${file}.thumb.jpg`)
  expect(thumbUrlOf('file:///cache/a.jpg')).toBe('file:///cache/a.jpg')
})
