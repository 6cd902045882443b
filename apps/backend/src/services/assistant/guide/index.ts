import { behaviour } from './behaviour'
import { choosing } from './choosing'
import { dailyLife } from './daily-life'
import { feeding } from './feeding'
import { grooming } from './grooming'
import { prevention } from './prevention'
import { symptoms } from './symptoms'
import type { Topic } from './topic'
import { training } from './training'

export interface Page extends Topic {
  id: string
}

export const GUIDE: Page[] = [
  feeding,
  prevention,
  symptoms,
  grooming,
  training,
  behaviour,
  dailyLife,
  choosing,
]
  .flatMap((chapter) => Object.entries(chapter))
  .map(([id, topic]) => ({ id, ...topic }))
